import { useState } from 'react';
import { useGuide } from '@/hooks/useGuide';
import type { FormationType, HelperOption, HelperQuestion } from '@/services/api/types';
import { getCandidateTypes } from '@/services/identification/candidates';
import {
  getNextQuestion,
  MAX_QUESTION_COUNT,
  type HelperAnswer,
} from '@/services/identification/questions';
import {
  getSunConflict,
  getSunElevationDegrees,
  type Observation,
} from '@/services/identification/sun';

export interface Identification {
  /** Null once the questions are over and `candidates` is the result. */
  question: HelperQuestion | null;
  /** From 1 to `MAX_QUESTION_COUNT`. A skipped question advances it too. */
  questionNumber: number;
  candidates: FormationType[];
  canGoBack: boolean;
  /** Answers `question`; null stands for "Not sure". */
  selectOption(option: HelperOption | null): void;
  goBack(): void;
  /** Why the sun's elevation rules `type` out, in the user's words; null if it does not. */
  getSunConflict(type: FormationType): string | null;
}

export interface IdentificationProps {
  identification: Identification;
}

/** The state of one run of the helper. Without `observation`, the sun is not considered. */
export function useIdentification(observation: Observation | null): Identification {
  const guide = useGuide();
  const [answers, setAnswers] = useState<HelperAnswer[]>([]);
  const question = getNextQuestion(guide, answers);
  const sunElevationDegrees = observation && getSunElevationDegrees(observation);

  return {
    question,
    questionNumber: question?.step ?? MAX_QUESTION_COUNT,
    candidates: getCandidateTypes(guide, answers, sunElevationDegrees),
    canGoBack: answers.length > 0,
    selectOption(option) {
      if (question) {
        setAnswers([...answers, { step: question.step, option }]);
      }
    },
    goBack: () => setAnswers(answers.slice(0, -1)),
    getSunConflict: type => getSunConflict(type, sunElevationDegrees),
  };
}
