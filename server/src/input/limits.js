export const LIMITS = {
  post: 2000,
  comment: 1000,
  displayName: 40,
  passwordMin: 8,
  passwordMax: 200,
  email: 254,
};
