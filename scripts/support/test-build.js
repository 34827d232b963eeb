// Browser tests and benchmarks share a build whose settings no .env file can point at a real
// service. Load this before anything that reads them.
process.env.BUILD_DIR ??= 'build/e2e';
process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1:8787';
process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = 'test-client';
