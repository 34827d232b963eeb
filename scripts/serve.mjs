#!/usr/bin/env node
import { serveBuild } from './support/web-server.js';

try {
  const { url } = await serveBuild(Number(process.env.PORT || 8080));
  console.log(`Peptide Tracker is running at ${url}`);
} catch (error) {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${error.port} is in use. Set PORT to another.`
      : error.message,
  );
  process.exitCode = 1;
}
