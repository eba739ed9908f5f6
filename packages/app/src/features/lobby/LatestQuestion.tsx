import type { Question } from '@foreword/domain/market';
import type { ReactNode } from 'react';

import { useCachedQuestion } from '../../market/hooks';

interface LatestQuestionProps {
  of: Question;
  children: (question: Question) => ReactNode;
}

/** Prefers the question's own cache entry to the list's record, so that two sections never show different prices. */
export function LatestQuestion({ of: question, children }: LatestQuestionProps) {
  return children(useCachedQuestion(question.id) ?? question);
}
