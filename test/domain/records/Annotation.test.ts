import {truncateNote} from '../../../src/domain/records/Annotation';

it('truncates a note to 280 characters', () => {
  expect(truncateNote('a'.repeat(281))).toBe('a'.repeat(280));
});

it('keeps an emoji whole as character 280', () => {
  expect(truncateNote(`${'a'.repeat(279)}😴b`)).toBe(`${'a'.repeat(279)}😴`);
});
