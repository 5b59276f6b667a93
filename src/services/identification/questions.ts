import type { Guide, HelperOption, HelperQuestion } from '@/services/api/types';

export const MAX_QUESTION_COUNT = 4;

export interface HelperAnswer {
  step: number;
  /** Null stands for "Not sure", which rules nothing out. */
  option: HelperOption | null;
}

function applyOption(typeIds: string[], option: HelperOption): string[] {
  return option.nextFilter.typeIds.filter(typeId => typeIds.includes(typeId));
}

/** The types that fit every answer, in the order that the last definite answer lists them. */
export function getMatchingTypeIds(guide: Guide, answers: HelperAnswer[]): string[] {
  return answers.reduce(
    (typeIds, { option }) => (option ? applyOption(typeIds, option) : typeIds),
    guide.types.map(type => type.id)
  );
}

function hasOptionForEveryType(question: HelperQuestion, typeIds: string[]): boolean {
  return typeIds.every(typeId =>
    question.options.some(option => option.nextFilter.typeIds.includes(typeId))
  );
}

/** The question of `step` without its dead-end options, or null if it cannot narrow `typeIds`. */
function getStepQuestion(guide: Guide, step: number, typeIds: string[]): HelperQuestion | null {
  const question = guide.helperQuestions.find(
    candidate => candidate.step === step && hasOptionForEveryType(candidate, typeIds)
  );
  if (!question) {
    return null;
  }
  const options = question.options.filter(option => applyOption(typeIds, option).length > 0);
  const canNarrow = options.some(option => applyOption(typeIds, option).length < typeIds.length);
  return canNarrow ? { ...question, options } : null;
}

/** Returns null when no remaining question can narrow the result. */
export function getNextQuestion(guide: Guide, answers: HelperAnswer[]): HelperQuestion | null {
  const typeIds = getMatchingTypeIds(guide, answers);
  const lastStep = answers.at(-1)?.step ?? 0;
  for (let step = lastStep + 1; step <= MAX_QUESTION_COUNT; step++) {
    const question = getStepQuestion(guide, step, typeIds);
    if (question) {
      return question;
    }
  }
  return null;
}
