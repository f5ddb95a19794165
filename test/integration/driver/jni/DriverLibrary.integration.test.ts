import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import {
  CRATE_DIRECTORY,
  MODULE_DIRECTORY,
  TARGET_DIRECTORY,
} from '../../../../modules/database-driver/scripts/getHostDriverPath';
import type { Request } from '../../../../modules/database-driver/src';
import { findProgram } from '../../../servers/process/findProgram';
import { runProgram } from '../../../servers/process/runProgram';
import { createTemporaryDirectory } from '../../../setup/createTemporaryDirectory';

const BUILD_TIMEOUT_MS = 600_000;
const KOTLIN_SOURCES = [
  join(MODULE_DIRECTORY, 'android/src/main/java/expo/modules/databasedriver/DriverLibrary.kt'),
  join(__dirname, 'ExchangeMessage.kt'),
];

let jarPath: string;

beforeAll(async () => {
  jarPath = join(createTemporaryDirectory(), 'exchange-message.jar');
  await Promise.all([
    runProgram('cargo', ['rustc', '--locked', '--lib', '--crate-type', 'cdylib'], { cwd: CRATE_DIRECTORY }),
    runProgram('kotlinc', [...KOTLIN_SOURCES, '-Werror', '-include-runtime', '-d', jarPath]),
  ]);
}, BUILD_TIMEOUT_MS);

test('text outside the Basic Multilingual Plane crosses the Kotlin binding in both directions', () => {
  const request: Request = { id: 7, command: { method: 'generateKeyPair', parameters: { comment: 'é😀' } } };
  const javaArguments = [
    '-Xcheck:jni',
    '-XX:+AllowUserSignalHandlers',
    `-Djava.library.path=${join(TARGET_DIRECTORY, 'debug')}`,
    '-jar',
    jarPath,
  ];

  const output = execFileSync(findProgram('java'), javaArguments, { input: JSON.stringify(request), stdio: 'pipe' });

  expect(JSON.parse(output.toString())).toMatchObject({
    id: 7,
    reply: { value: { publicKey: expect.stringMatching(/ é😀$/) } },
  });
});
