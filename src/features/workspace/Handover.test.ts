import { Handover } from './Handover';

test('values wait for a receiver', () => {
  const handover = new Handover<string>();
  const receiver = jest.fn();
  handover.send('first');
  handover.send('second');

  handover.attachReceiver(receiver);

  expect(receiver.mock.calls).toEqual([['first'], ['second']]);
});

test('a later receiver gets only what was sent after the first was detached', () => {
  const handover = new Handover<string>();
  const laterReceiver = jest.fn();
  const detachReceiver = handover.attachReceiver(jest.fn());
  handover.send('first');
  detachReceiver();
  handover.send('second');

  handover.attachReceiver(laterReceiver);

  expect(laterReceiver.mock.calls).toEqual([['second']]);
});
