// The figure is drawn at one unit to the point, so that touch targets keep their size everywhere.
export const FIGURE_WIDTH = 256;
export const FIGURE_HEIGHT = 336;
export const MIDLINE = FIGURE_WIDTH / 2;

// Everything below describes half a body, with x measured outwards from the midline.
export const halfTransform = (direction) => `translate(${MIDLINE} 0) scale(${direction} 1)`;

const HEAD = 'M0 6 C11.5 6 19 14 19 26 C19 28 18.9 30 18.7 31.5';
const EAR = 'C21.5 29.5 23 32 22.2 36 C21.6 39.5 20 43.5 17.3 43.2';
const NECK = 'C16.5 47.5 14.8 51 12.6 53.8 C12.4 58 12.4 62 13.6 66';
const SHOULDER = 'C19 72.5 31 76.5 42 79.5 C56 82 64 89 67 102';
const OUTER_ARM = `C68.8 110 69.5 116 72 123 C76.5 136 78 151 80.5 165
  C85.5 176 88.5 188 91 202 C93 214 95.5 226 98.5 236`;
const HAND = `C103 239 107.5 242.5 110.5 247.5 C112.5 251 115.5 253.5 116.5 255.5
  C117 258 114 258.5 111.5 256.5 C109.5 255 108 253 106.5 252.5
  C107.5 258 110.5 266 112 273 C112.6 276.5 109.2 277 108.2 274 L104.4 263.5
  L107.6 277 C108.2 280.5 104.4 281 103.6 278 L100 265
  L102.3 277 C102.7 280.3 99 280.6 98.4 277.7 L95.6 265.5
  L96.3 273.5 C96.4 276.3 93.4 276.5 92.8 273.8
  C91.5 267 88.5 260 87.5 253.5 C86.8 249 87 245 86.2 241`;
const INNER_ARM = `C81 227 72 214 66.5 199 C63.5 190.5 62.5 182 60 174
  C54.5 161 48 144 44.5 124`;
const TRUNK = `C43.5 138 41 150 39.2 162 C37.5 174 38.5 184 41.5 195
  C45 207 49.5 219 51.5 235`;
const OUTER_THIGH = 'C54 254 53.5 274 50.5 294 C48.5 308 45 322 43.5 336';
const INNER_THIGH = 'L12 336 C10.5 320 7 306 5 290 C3.5 278 2.5 264 3 253 C2.5 251.5 1 251 0 251';

export const OUTLINE = [
  HEAD,
  EAR,
  NECK,
  SHOULDER,
  OUTER_ARM,
  HAND,
  INNER_ARM,
  TRUNK,
  OUTER_THIGH,
  INNER_THIGH,
].join(' ');

// The halves overlap a little, or a hairline would show between them.
export const SILHOUETTE = `${OUTLINE} H-0.5 V6 Z`;

const EAR_ROOT = 'M17.3 43.2 C18 39 18.5 35 18.7 31.5';

export const CONTOURS = {
  front: {
    ear: EAR_ROOT,
    jaw: 'M12.6 53.8 C9 58.5 4.5 61.5 0 61.5',
    throat: 'M10 63 C8.5 70 6 76 3.5 80',
    collarbone: 'M5 85 C14 81.5 24 85 38 83.5',
    armpit: 'M44.5 124 C44 118 44.5 113 46 108',
    chest: 'M7 124 C16 129 31 128.5 40 120',
    ribs: 'M3 138 C8 145 17 149 27 151',
    navel: 'M0 184 C2.6 184 2.6 189.5 0 189.5',
    groin: 'M37 217 C30 229 14 238 3 253',
    elbow: 'M65 176 C68 175.5 72 174 75 171.5',
    palm: 'M94.5 243 C95 248 98 252.5 102 254.5',
  },
  back: {
    ear: EAR_ROOT,
    nape: 'M12.6 53.8 C12.7 51.5 13 49.5 13.5 47.5 M4 50 C4 56 4.5 61 6 66',
    spine: 'M0 76 V196',
    shoulderBlade: 'M15 96 C12.5 108 14 121 20 130 C26 130 32 126 36 120',
    armpit: 'M44.5 124 C44 119 44 115 45 111',
    sacrum: 'M9 208 C5 212 1 216 0 222 V251',
    glutealFold: 'M0 243 C3 256 24 262 41 254',
    hamstring: 'M28 272 C29 288 28.5 304 27.5 320',
    elbow: 'M68 176 C70.5 179.5 75 179 77 174.5',
  },
};

// A target is larger than its zone, and never overlaps another. A badge sits on the zone's edge.
export const REGIONS = {
  'abd-upper': {
    shape: `M10 155 C17 155 24 156.5 30 158.5 Q34.5 160 34 165 C33.5 170 33.5 174 34 179
      Q34.5 184 29 184 H13 Q10 184 9 181.5 Q7.5 178.5 5.5 177.5 Q3 176.5 3 173 V162 Q3 155 10 155 Z`,
    target: { x: 0, y: 135, width: 56, height: 52 },
    badge: { x: 36, y: 158 },
  },
  'abd-lower': {
    shape: `M13 190 H30 Q35.5 190 36.5 195 C38 204 33 213 24 217.5 C19.5 219.5 14.5 220.5 10 220.5
      Q3 220.5 3 214 V201 Q3 197.5 5.5 196.5 Q7.5 195.5 9 192.5 Q10 190 13 190 Z`,
    target: { x: 0, y: 187, width: 56, height: 52 },
    badge: { x: 38, y: 215 },
  },
  thigh: {
    shape: `M35 254 C44 253 48 260 48 272 C48 284 46 296 43.5 304 C41.5 310.5 37.5 313 32 313
      C26 313 22 310 20 303 C17.5 295 16 286 16.5 277 C17.5 264 25 255 35 254 Z`,
    target: { x: 0, y: 247, width: 64, height: 72 },
    badge: { x: 48, y: 260 },
  },
  arm: {
    shape: `M56 117 C62.5 116 66.5 119.5 69 127 C72.5 137 74.5 147 75.5 156 C76.3 163 73 166.5 68 167
      C63 167.5 59.5 164.5 57 158 C53 148 49.5 138 48 128 C47.2 121.5 50.5 118 56 117 Z`,
    target: { x: 44, y: 108, width: 52, height: 60 },
    badge: { x: 71, y: 120 },
  },
  flank: {
    shape: `M17 173 C21 172 25 171 29 170.5 Q34 170 34.5 175 C35 183 36.5 190 38.5 197 Q40 202.5 34.5 202
      C28 201 22 200.5 16 201 Q9 201.5 9 195 V182 Q9 174.5 17 173 Z`,
    target: { x: 0, y: 162, width: 44, height: 44 },
    badge: { x: 37, y: 173 },
  },
  glute: {
    shape: `M22 210 C27 209 32 209 36 210 C41 211 43 214.5 44.5 220 C46 225.5 47.5 231 47 236
      C46.5 243.5 40 246.5 31 246 C19 245.5 11 239 10.5 227 C10.3 218 14.5 211.5 22 210 Z`,
    target: { x: 0, y: 206, width: 60, height: 56 },
    badge: { x: 47, y: 215 },
  },
};
