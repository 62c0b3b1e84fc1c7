import { catalog } from '../../catalog';
import { getItem } from '../../catalog/queries';
import { getCyclicItem } from '../../domain/cyclicItem';
import {
  CHECKIN_DOMAINS,
  type CheckinAnswer,
  type CheckinDomain,
} from '../../types/checkin';
import type {
  CheckinQuestion,
  CheckinSuggestion,
  Recipe,
  Technique,
} from '../../types/content';

export interface AnsweredQuestion {
  question: CheckinQuestion;
  option: CheckinQuestion['options'][number];
}

export function getQuestion(index: number): CheckinQuestion {
  return getCyclicItem(catalog.checkinQuestions, index);
}

/** In lower case, for use inside a sentence. */
export function getDomainName(domain: CheckinDomain): string {
  return getQuestion(CHECKIN_DOMAINS.indexOf(domain)).topic.toLowerCase();
}

export function listAnsweredQuestions(
  answers: readonly CheckinAnswer[],
): AnsweredQuestion[] {
  return catalog.checkinQuestions.flatMap((question, index) =>
    question.options
      .filter(option => option.value === answers[index])
      .map(option => ({ question, option })),
  );
}

/** Omits any stored id that a later catalog no longer has. */
export function listSuggestions(ids: readonly string[]): CheckinSuggestion[] {
  return ids.flatMap(id =>
    catalog.checkinSuggestions.filter(suggestion => suggestion.id === id),
  );
}

export function getLinkedItem({
  kind,
  contentId,
}: CheckinSuggestion): Recipe | Technique | null {
  if (contentId === null) {
    return null;
  }
  return getItem(kind === 'food' ? 'recipe' : 'technique', contentId);
}
