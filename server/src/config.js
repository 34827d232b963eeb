import { fileURLToPath } from 'node:url';

const list = (text) => text?.split(/[\s,]+/).filter(Boolean) ?? [];

export const readConfig = (env = process.env) => ({
  port: Number(env.PORT || 8787),
  host: env.HOST || '127.0.0.1',
  dataDir: env.DATA_DIR || fileURLToPath(new URL('../data', import.meta.url)),
  databaseUrl: env.DATABASE_URL,
  googleClientIds: list(env.GOOGLE_CLIENT_IDS),
  pushRelayUrl: env.PUSH_RELAY_URL,
  iosBundleId: env.IOS_BUNDLE_ID || 'app.peptideusagetracker',
  trustedProxies: list(env.TRUSTED_PROXIES),
  signInsPerMinute: Number(env.SIGN_INS_PER_MINUTE || 20),
  writesPerMinute: Number(env.WRITES_PER_MINUTE || 30),
});
