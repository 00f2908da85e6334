export { Client, upload } from './client';
export { openStream } from './event-stream';
export { afterThisFile, onPostgres, temporaryFolder } from './test-location';
export { PASSWORD, Person, startServer, type TestCompany, type TestServer } from './test-server';
export * from './forms';
