import { findFirstMatch } from '@/services/search/textMatches';
import { createTestVault } from '@/test/support/createTestVault';

import { findResults } from './findPaths';
import { markRanges } from './markRanges';

const FILLER = '앞선 줄이에요.\n'.repeat(500);

async function findSnippets(text: string, query: string): Promise<string[]> {
  const results = await findResults(await createTestVault({ '순서.md': text }), query);
  return results.map(({ snippet }) => markRanges(snippet.text, snippet.ranges));
}

test.each([
  ['every term', '새찬송가 21장, 예배 후', '예배 찬송가', '새«찬송가» 21장, «예배» 후'],
  ['text without its Markdown', '- [ ] **새찬송가** [[악보|준비]]', '찬송가', '새«찬송가» 준비'],
  ['the target of a labelled link', '- [ ] Send [[Budget|예산안]]', 'budget', 'Send «Budget»'],
  ['the target of an embed', '![[plan_a.png|300]]', 'plan', '«plan»_a.png'],
  ['a match inside markup', '[a](https://b.kr)', 'b.kr', '[a](https://«b.kr»)'],
  ['overlapping matches as one', 'ㅋㅋㅋ!', 'ㅋㅋ', '«ㅋㅋㅋ»!'],
  ['a match far into the note', `${FILLER}새찬송가\r\n${FILLER}`, '찬송', '새«찬송»가'],
  ['the first match in any case', `${FILLER}새API를\n${FILLER}api`, 'api', '새«API»를'],
  ['NFD text', `${FILLER}새찬송가`.normalize('NFD'), '찬송', '새«찬송»가'],
  ['capitals outside ASCII', `${FILLER}ПРИВЕТ`, 'рив', 'П«РИВ»ЕТ'],
  ['text that lengthens in lowercase', 'İİİ plan', 'plan', 'İİİ «plan»'],
])('highlights %s', async (_, text, query, expectedSnippet) => {
  expect(await findSnippets(text, query)).toEqual([expectedSnippet]);
});

test('shortens a long line around its match', async () => {
  const [snippet] = await findSnippets(
    `${'word '.repeat(999)}찬송가${' word'.repeat(999)}`,
    '찬송가',
  );

  expect(snippet).toMatch(/^….{10,20}«찬송가».{80,90}…$/);
});

test('shows the start of the note when only the title matches', async () => {
  expect(await findSnippets('**입례송** 21장', '순서')).toEqual(['입례송 21장']);
});

test('does not repeat the title heading', async () => {
  expect(await findSnippets('# 순서\n\n예배 순서 안내', '순서')).toEqual(['예배 «순서» 안내']);
});

test('prefers a nearby line that has more of the terms', async () => {
  expect(await findSnippets('예배\n찬송가와 예배', '예배 찬송가')).toEqual(['«찬송가»와 «예배»']);
});

test('highlights the title', async () => {
  const results = await findResults(await createTestVault({ '주일 예배.md': '' }), '예배');

  expect(results.map((result) => markRanges(result.title, result.titleRanges))).toEqual([
    '주일 «예배»',
  ]);
});

test.each([
  ['the earliest term', 'x «A» b a', ['b', 'a']],
  ['NFD text', '한글\n주간 «회의»록'.normalize('NFD'), ['회의']],
  ['text after an emoji and İ', '😀İ «plan»', ['plan']],
  ['a part of a lowercase expansion', '«İ»z', ['i']],
])('findFirstMatch gives offsets in the original for %s', (_, expectedText, terms) => {
  const text = expectedText.replace(/[«»]/g, '');

  const match = findFirstMatch(text, terms);

  expect(match && markRanges(text, [match])).toBe(expectedText);
});
