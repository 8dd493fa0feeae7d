import { useState } from 'react';

export type QuestionProps<Typed = never> = {
  /** A dialog stays in place while it fades. */
  isVisible: boolean;
  /** What it was last closed with, to start from. */
  typed?: Typed;
  /** Given what was typed and not sent. */
  onClose: (typed?: Typed) => void;
};

export type Question<Subject, Typed> = {
  /** Undefined until it is first asked, and kept after it closes. */
  subject: Subject | undefined;
  /** New at each asking, so that the dialog starts afresh. */
  key: number;
  props: QuestionProps<Typed>;
  ask: (subject: Subject) => void;
};

/** A dialog about what was on show when it was opened, whatever has changed elsewhere since. */
export function useQuestion<Subject, Typed = never>(): Question<Subject, Typed> {
  const [{ subject, key, isVisible, typed }, setAsked] = useState<{
    subject?: Subject;
    key: number;
    isVisible: boolean;
    typed?: Typed;
  }>({ key: 0, isVisible: false });
  return {
    subject,
    key,
    props: { isVisible, typed, onClose: (left) => setAsked((last) => ({ ...last, isVisible: false, typed: left })) },
    ask: (about) => setAsked((last) => ({ ...last, subject: about, key: last.key + 1, isVisible: true })),
  };
}
