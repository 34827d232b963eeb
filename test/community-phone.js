// The parts of a phone that the community touches, in memory.
import { communityDouble } from './community-double';

export const phone = {};

export const resetPhone = () =>
  Object.assign(phone, {
    backend: communityDouble(),
    secrets: new Map(),
    files: new Map(),
    permissions: { camera: 'undetermined', library: 'undetermined' },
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

const permissionOf = (source) => async () => ({ status: phone.permissions[source] });

const promptFor = (source) => async () => {
  if (phone.permissions[source] === 'undetermined') {
    phone.permissions[source] = phone.answerToPrompts;
  }
  return { granted: phone.permissions[source] === 'granted' };
};

const pickerOf = (source) => async () => {
  if (phone.permissions[source] !== 'granted') throw new Error('Missing permission.');
  phone.files.set('cache/photo.heic', { format: 'heic' });
  return { assets: [{ uri: 'cache/photo.heic', width: 4032, height: 3024 }] };
};

export const imagePicker = {
  getCameraPermissionsAsync: permissionOf('camera'),
  getMediaLibraryPermissionsAsync: permissionOf('library'),
  requestCameraPermissionsAsync: promptFor('camera'),
  requestMediaLibraryPermissionsAsync: promptFor('library'),
  launchCameraAsync: pickerOf('camera'),
  launchImageLibraryAsync: pickerOf('library'),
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
