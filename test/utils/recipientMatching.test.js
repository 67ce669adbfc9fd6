import { matchesRecipient } from '../../src/utils/recipientMatching';

describe.each(['+923005550142', '0300-5550142'])('address %s', address => {
  const recipient = { name: 'José Khan', address };

  test.each([
    'jose',
    'KHAN ',
    'jose  khan',
    '+92 (0) 300 555',
    '0300 555',
    '+92 300 555',
    '0092300',
    '92 300 555',
    '555 0142',
    '0142',
    '۰۳۰۰',
  ])('matches %j', query => {
    expect(matchesRecipient(recipient, query)).toBe(true);
  });

  test.each(['maria', '0301', '0550', '+92 301', '7300'])(
    'does not match %j',
    query => {
      expect(matchesRecipient(recipient, query)).toBe(false);
    },
  );
});

test('matches a sender id that has no name', () => {
  expect(matchesRecipient({ name: null, address: 'AX-NLKOSH' }, 'kosh')).toBe(
    true,
  );
});
