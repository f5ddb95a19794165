import { parseCommand } from './parseCommand';

test.each(['db.users.find()', '[{"ping":1}]', '{}', '"ping"', '{"ping":1}{"ping":1}'])(
  '%s is not a command',
  (text) => {
    expect(() => parseCommand(text)).toThrow(expect.objectContaining({ code: 'mongodbCommandInvalid' }));
  },
);
