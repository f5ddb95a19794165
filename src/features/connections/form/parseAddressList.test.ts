import fc from 'fast-check';
import { formatAddress } from '../../../storage/formatAddress';
import { parseAddressList } from './parseAddressList';

test('any addresses survive formatting and parsing', () => {
  const hosts = fc.oneof(fc.domain(), fc.ipV4(), fc.ipV6());
  const property = fc.property(
    fc.array(fc.record({ host: hosts, port: fc.integer({ min: 1, max: 65535 }) })),
    (addresses) => {
      expect(parseAddressList(addresses.map(formatAddress).join(', '), 27017)).toEqual(addresses);
    },
  );

  fc.assert(property, { seed: 1 });
});
