import type { Group, Share } from '@planner/core/protocol/sharing';
import { getSuggestedGroups, parseRecipient } from './invite-recipient';

const family: Group = { id: 'family', name: 'Family', ownerId: 'sam', members: [] };
const club: Group = { id: 'club', name: 'Book club', ownerId: 'sam', members: [] };

describe('parseRecipient', () => {
  test.each([
    [' Pat@Example.com ', { email: 'pat@example.com' }],
    ['family ', { groupId: 'family' }],
  ])('parses %j', (text, expectedRecipient) => {
    expect(parseRecipient(text, [family, club]).recipient).toEqual(expectedRecipient);
  });

  test.each(['', 'Fam', 'pat@', 'a@example.com, b@example.com'])('rejects %j', (text) => {
    expect(parseRecipient(text, [family, club]).recipient).toBeNull();
  });

  test('rejects a name that two groups have', () => {
    expect(parseRecipient('Family', [family, { ...family, id: 'other' }]).recipient).toBeNull();
  });
});

describe('getSuggestedGroups', () => {
  test('matches any part of a name', () => {
    expect(getSuggestedGroups('CLU', [family, club], [])).toEqual([club]);
  });

  test('omits a group that has a share', () => {
    const share: Share = {
      id: 'share',
      role: 'view',
      grantee: { type: 'group', groupId: family.id, name: family.name, memberCount: 1 },
    };

    expect(getSuggestedGroups('', [family, club], [share])).toEqual([club]);
  });
});
