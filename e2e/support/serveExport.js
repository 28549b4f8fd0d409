// Serves the exported preview on the loopback interface. Usage: node e2e/support/serveExport.js <port>
const { createServer } = require('node:http');
const path = require('node:path');
const handleRequest = require('serve-handler');

const EXPORT_DIRECTORY = path.join(__dirname, '..', '..', 'dev', 'dist');

createServer((request, response) => handleRequest(request, response, { public: EXPORT_DIRECTORY })).listen(
  Number(process.argv[2]),
  'localhost',
);
