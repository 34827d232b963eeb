// The parts of a phone that the community touches, in memory.
import { Platform } from 'react-native';
import { communityDouble } from './community-double';

export const phone = {};

export const resetPhone = () =>
  Object.assign(phone, {
    backend: communityDouble(),
    secrets: new Map(),
    files: new Map(),
    camera: { granted: false, refusals: 0 },
    answerToPrompts: 'granted',
  });

export function axiosToDouble(axios) {
  axios.defaults.adapter = async ({ method, baseURL, url, data, headers }) => {
    const answer = await phone.backend.answer({
      method: method.toUpperCase(),
      url: baseURL + url,
      body: typeof data === 'string' ? JSON.parse(data) : data,
      authorization: headers.Authorization,
    });
    const response = answer && { status: answer.status, data: JSON.stringify(answer.body) };
    if (answer?.status === 200) return response;
    throw Object.assign(new Error('Request failed'), { response });
  };
  return axios;
}

export const secureStore = {
  getItemAsync: async (key) => phone.secrets.get(key) ?? null,
  deleteItemAsync: async (key) => void phone.secrets.delete(key),
  async setItemAsync(key, value) {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
    phone.secrets.set(key, value);
  },
};

class File {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('');
  }
  get exists() {
    return phone.files.has(this.uri);
  }
  async copy({ uri }) {
    phone.files.set(uri, phone.files.get(this.uri));
  }
  delete() {
    if (!phone.files.delete(this.uri)) throw new Error('No such file.');
  }
}

export const fileSystem = {
  File,
  Paths: { document: { uri: 'documents/' }, cache: { uri: 'cache/' } },
};

// iOS asks once. Android asks twice, and already says 'denied' after the first refusal.
const PROMPTS = Platform.OS === 'android' ? 2 : 1;

async function getCameraPermissionsAsync() {
  const { granted, refusals } = phone.camera;
  const status = granted ? 'granted' : refusals ? 'denied' : 'undetermined';
  return { status, granted, canAskAgain: refusals < PROMPTS };
}

async function pick() {
  phone.files.set('cache/photo.heic', { format: 'heic' });
  return { assets: [{ uri: 'cache/photo.heic', width: 4032, height: 3024 }] };
}

/** It has no call about the photo library's permission, which the system's picker does not need. */
export const imagePicker = {
  getCameraPermissionsAsync,
  async requestCameraPermissionsAsync() {
    if (!phone.camera.granted && phone.camera.refusals < PROMPTS) {
      if (phone.answerToPrompts === 'granted') phone.camera.granted = true;
      else phone.camera.refusals += 1;
    }
    return getCameraPermissionsAsync();
  },
  async launchCameraAsync() {
    if (!phone.camera.granted) throw new Error('Missing camera permission.');
    return pick();
  },
  launchImageLibraryAsync: pick,
};

function manipulate() {
  const size = {};
  async function saveAsync({ format }) {
    phone.files.set('cache/saved', { format, ...size });
    return { uri: 'cache/saved' };
  }
  return { resize: (to) => Object.assign(size, to), renderAsync: async () => ({ saveAsync }) };
}

export const imageManipulator = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
