import { useState } from 'react';

export interface Question<Value> {
  topic: string;
  prompt: string;
  hint: string;
  options: readonly { value: Value; title: string; detail: string }[];
}

export interface QuestionSteps<Value> {
  index: number;
  /** By question index. Going back keeps the later answers. */
  answers: readonly Value[];
  selectAnswer(value: Value): void;
  goToIndex(index: number): void;
}

export function useQuestionSteps<Value>(): QuestionSteps<Value> {
  const [index, goToIndex] = useState(0);
  const [answers, setAnswers] = useState<readonly Value[]>([]);
  return {
    index,
    answers,
    selectAnswer: value =>
      setAnswers([
        ...answers.slice(0, index),
        value,
        ...answers.slice(index + 1),
      ]),
    goToIndex,
  };
}
