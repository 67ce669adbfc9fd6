import {
  MAX_SUGGESTION_COUNT,
  suggestRecipients,
} from '../../src/utils/recipientSuggestions';

const AMINA = {
  id: '+12025550119',
  address: '+12025550119',
  displayName: 'Amina Khan',
};

function listSuggestions(options) {
  return suggestRecipients({
    query: '',
    conversations: [],
    contacts: [],
    regionCode: 'US',
    ...options,
  });
}

test('lists conversations before contacts', () => {
  const contacts = [{ name: 'Aamir Khan', address: '202 555 0100' }];

  expect(
    listSuggestions({ query: 'khan', conversations: [AMINA], contacts }),
  ).toEqual([
    AMINA,
    { id: '+12025550100', address: '2025550100', displayName: 'Aamir Khan' },
  ]);
});

test('lists a number once however it is spelled', () => {
  const contacts = [{ name: 'Amina', address: '(202) 555-0119' }];

  expect(
    listSuggestions({
      query: '202.555.0119',
      conversations: [AMINA],
      contacts,
    }),
  ).toEqual([AMINA]);
});

test('leaves out senders and contacts that cannot be written to', () => {
  const conversations = [
    { id: 'northbank', address: 'NorthBank', displayName: null },
  ];
  const contacts = [{ name: 'Balance', address: '*123#' }];

  expect(listSuggestions({ conversations, contacts })).toEqual([]);
});

test('offers a typed number that nobody has', () => {
  expect(listSuggestions({ query: '+44 7700 900123' })).toMatchObject([
    { address: '+447700900123', displayName: null },
  ]);
});

test('stops at the limit with 5,000 matching contacts', () => {
  const contacts = Array.from({ length: 5000 }, (_, index) => ({
    name: `Contact ${index}`,
    address: `+1202555${1000 + index}`,
  }));

  expect(listSuggestions({ query: 'contact', contacts })).toHaveLength(
    MAX_SUGGESTION_COUNT,
  );
});
