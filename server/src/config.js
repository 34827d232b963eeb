import { isIP } from 'node:net';
import { fileURLToPath } from 'node:url';

const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

const list = (text) => text?.split(/[\s,]+/).filter(Boolean) ?? [];

function wholeNumber(env, name, { fallback, min, max }) {
  const text = env[name]?.trim();
  if (!text) return fallback;
  if (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max) return Number(text);
  throw new Error(`${name} must be a whole number from ${min} to ${max}, not "${text}".`);
}

const perMinute = (env, name, fallback) => wholeNumber(env, name, { fallback, min: 1, max: 1e6 });

// Errors leave the two addresses out, since they may hold a password.
function databaseUrl(text) {
  if (!text || /^(postgres(ql)?:\/\/|socket:|\/)/.test(text)) return text;
  throw new Error('DATABASE_URL must start with postgres://. Leave it unset to use SQLite.');
}

function pushEndpoint(text) {
  if (!text) return undefined;
  const url = URL.canParse(text) && new URL(text);
  if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password)
    throw new Error('PUSH_RELAY_URL must be an http:// or https:// address with no password.');
  url.pathname = url.pathname.replace(/(\/api\/push)?\/?$/, '/api/push');
  return url.href;
}

function proxyRange(text) {
  if (isIP(text.replace(/\/[\d.]+$/, '')) || NAMED_RANGES.includes(text)) return text;
  throw new Error(`TRUSTED_PROXIES must list IP addresses or ranges, not "${text}".`);
}

export const readConfig = (env = process.env) => ({
  port: wholeNumber(env, 'PORT', { fallback: 8787, min: 0, max: 65_535 }),
  host: env.HOST?.trim() || '127.0.0.1',
  dataDir: env.DATA_DIR || fileURLToPath(new URL('../data', import.meta.url)),
  databaseUrl: databaseUrl(env.DATABASE_URL?.trim()),
  googleClientIds: list(env.GOOGLE_CLIENT_IDS),
  pushEndpoint: pushEndpoint(env.PUSH_RELAY_URL?.trim()),
  iosBundleId: env.IOS_BUNDLE_ID || 'app.peptideusagetracker',
  trustedProxies: list(env.TRUSTED_PROXIES).map(proxyRange),
  signInsPerMinute: perMinute(env, 'SIGN_INS_PER_MINUTE', 20),
  writesPerMinute: perMinute(env, 'WRITES_PER_MINUTE', 30),
});
