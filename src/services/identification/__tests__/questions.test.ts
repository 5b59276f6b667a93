import { bundledGuide as guide } from '@/store/guideStore';
import { BEST_CANDIDATE_COUNT } from '../candidates';
import {
  getMatchingTypeIds,
  getNextQuestion,
  MAX_QUESTION_COUNT,
  type HelperAnswer,
} from '../questions';

/** Every complete sequence of answers that starts with `answers`, "Not sure" included. */
function listPaths(answers: HelperAnswer[] = []): HelperAnswer[][] {
  const question = getNextQuestion(guide, answers);
  if (!question) {
    return [answers];
  }
  return [...question.options, null].flatMap(option =>
    listPaths([...answers, { step: question.step, option }])
  );
}

function describePath(path: HelperAnswer[]): string {
  return path.map(({ option }) => option?.label ?? 'Not sure').join(' > ');
}

function createAnswers(labels: string[]): HelperAnswer[] {
  return labels.reduce<HelperAnswer[]>((answers, label) => {
    const { step, options } = getNextQuestion(guide, answers)!;
    const option = label === 'Not sure' ? null : options.find(item => item.label === label);
    if (option === undefined) {
      throw new Error(`step ${step} has no option "${label}"`);
    }
    return [...answers, { step, option }];
  }, []);
}

const allPaths = listPaths();
const definitePaths = allPaths.filter(path => path.every(answer => answer.option));

describe('every path through the helper', () => {
  it('asks at most 4 questions', () => {
    expect(Math.max(...allPaths.map(path => path.length))).toBe(MAX_QUESTION_COUNT);
  });

  it('ends with at least one type', () => {
    const emptyPaths = allPaths.filter(path => getMatchingTypeIds(guide, path).length === 0);

    expect(emptyPaths.map(describePath)).toEqual([]);
  });

  it('ends with at most 5 types when each answer is definite', () => {
    const widePaths = definitePaths.filter(
      path => getMatchingTypeIds(guide, path).length > BEST_CANDIDATE_COUNT
    );

    expect(widePaths.map(describePath)).toEqual([]);
  });

  it('reaches all 58 types with definite answers', () => {
    const reachedTypeIds = definitePaths.flatMap(path => getMatchingTypeIds(guide, path));

    expect(new Set(reachedTypeIds).size).toBe(58);
  });
});

describe('a cloud', () => {
  const clouds = guide.types.filter(type => type.kind === 'cloud');

  it.each(clouds)('$id matches the answers for its own level and shape', type => {
    const levels = type.level === 'any' ? ['low', 'middle', 'high'] : [type.level];
    const toLabel = (value: string) => value[0]!.toUpperCase() + value.slice(1);

    for (const level of levels) {
      const answers = createAnswers(['A cloud', toLabel(level), toLabel(type.shape)]);
      expect(getMatchingTypeIds(guide, answers)).toContain(type.id);
    }
  });

  it.each(['Heap', 'Layer'])('can be stratocumulus when described as a %s', shape => {
    const answers = createAnswers(['A cloud', 'Low', shape]);

    expect(getMatchingTypeIds(guide, answers)).toContain('stratocumulus');
  });
});

describe('getNextQuestion', () => {
  it.each([
    [[], 'kind'],
    [['A cloud'], 'level'],
    [['A cloud', 'Low'], 'shape'],
    [['A cloud', 'Low', 'Heap'], 'heap-detail'],
    [['A cloud', 'High', 'Layer'], 'layer-detail'],
    [['A cloud', 'Low', 'Wisp'], 'wisp-detail'],
    [['A cloud', 'Middle', 'Feature'], 'feature-detail'],
    [['An optical effect'], 'sun-position'],
    [['An optical effect', 'Not sure'], 'light-form'],
    [['Not sure'], 'level'],
  ])('follows %j with the %s question', (labels, expectedId) => {
    expect(getNextQuestion(guide, createAnswers(labels))?.id).toBe(expectedId);
  });

  it('skips a question that cannot narrow the result', () => {
    const answers = createAnswers(['An optical effect', 'Opposite it', 'An arc']);

    expect(getNextQuestion(guide, answers)).toBeNull();
  });

  it('omits an option that would leave no type', () => {
    const question = getNextQuestion(guide, createAnswers(['An optical effect', 'Opposite it']));

    expect(question?.options.map(option => option.label)).toEqual([
      'A ring',
      'An arc',
      'Beams',
      'A level band',
    ]);
  });
});

describe('getMatchingTypeIds', () => {
  it('keeps every type after "Not sure"', () => {
    const answers = createAnswers(['A cloud', 'Not sure']);

    expect(getMatchingTypeIds(guide, answers)).toEqual(getMatchingTypeIds(guide, [answers[0]!]));
  });

  it('lists the likeliest type first', () => {
    const answers = createAnswers(['A cloud', 'Low', 'Heap', 'Towering']);

    expect(getMatchingTypeIds(guide, answers)[0]).toBe('congestus');
  });
});
