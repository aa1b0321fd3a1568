import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory } from '../../__tests__/fixtureFiles';
import { readServerConfig } from '../readServerConfig';

it.each([undefined, ''])('listens on loopback when HOST is %p', (host) => {
  expect(readServerConfig({ HOST: host }).host).toBe('127.0.0.1');
});

it('reads the address and the directory', () => {
  expect(readServerConfig({ HOST: '::1', PORT: '9000', SNAPSHOT_DIRECTORY: 'out' })).toEqual({
    host: '::1',
    port: 9000,
    snapshotDirectory: 'out',
  });
});

it.each(['http', '-1', '80.5', '65536'])('rejects PORT=%s', (port) => {
  expect(() => readServerConfig({ PORT: port })).toThrow('PORT must be an integer');
});

it('rejects a certificate without its key', () => {
  expect(() => readServerConfig({ TLS_CERT_FILE: 'cert.pem' })).toThrow('must be set together');
});

it('reads the certificate and its key', () => {
  const directory = createTemporaryDirectory();
  const certificatePath = path.join(directory, 'cert.pem');
  const keyPath = path.join(directory, 'key.pem');
  writeFileSync(certificatePath, 'certificate');
  writeFileSync(keyPath, 'key');

  const { https } = readServerConfig({ TLS_CERT_FILE: certificatePath, TLS_KEY_FILE: keyPath });

  expect(https).toEqual({ cert: Buffer.from('certificate'), key: Buffer.from('key') });
});
