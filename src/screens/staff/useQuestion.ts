import { useState } from 'react';

/** What a dialog takes to stay in place while it fades. */
export type QuestionProps = { isVisible: boolean; onClose: () => void };

export type Question<Subject> = {
  /** Undefined until it is first asked, and kept after it closes. */
  subject: Subject | undefined;
  /** New at each asking, so that the dialog starts afresh. */
  key: number;
  props: QuestionProps;
  ask: (subject: Subject) => void;
};

/** A dialog about what was on show when it was opened, whatever has changed elsewhere since. */
export function useQuestion<Subject>(): Question<Subject> {
  const [asked, setAsked] = useState<{ subject?: Subject; key: number; isVisible: boolean }>({
    key: 0,
    isVisible: false,
  });
  return {
    subject: asked.subject,
    key: asked.key,
    props: { isVisible: asked.isVisible, onClose: () => setAsked((last) => ({ ...last, isVisible: false })) },
    ask: (subject) => setAsked(({ key }) => ({ subject, key: key + 1, isVisible: true })),
  };
}
