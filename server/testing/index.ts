export { Client, upload } from './client';
export { openStream } from './event-stream';
export { onPostgres, temporaryFolder } from './test-location';
export { PASSWORD, startServer, type TestCompany, type TestServer } from './test-server';
export * from './forms';
