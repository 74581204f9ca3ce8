import { useState } from 'react';

/**
 * The state of a form. `read(draft)` gives `{ fields, problems }`. Problems stay out of sight until
 * `showProblems` is called, and from then on follow the typing.
 */
export function useDraft(initialDraft, read) {
  const [initial] = useState(initialDraft);
  const [draft, setDraft] = useState(initial);
  const [showsProblems, setShowsProblems] = useState(false);
  const { fields, problems } = read(draft);

  return {
    initial,
    draft,
    fields,
    problems: showsProblems ? problems : {},
    isChanged: JSON.stringify(draft) !== JSON.stringify(initial),
    change: (changes) => setDraft((current) => ({ ...current, ...changes })),

    /** Also gives the names of the fields that have one. */
    showProblems() {
      setShowsProblems(true);
      return Object.keys(problems);
    },
  };
}
