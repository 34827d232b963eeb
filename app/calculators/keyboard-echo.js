import { createContext, useContext, useEffect, useState } from 'react';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useTypingPause } from '@/hooks/useTypingPause';
import { summarise } from '@/src/lib/calculators/describe';

/*
 * A keyboard can cover the result: on a small phone, or under a long form. While one is up, the
 * result in view reports itself in a line, which the screen pins above the keyboard.
 */

export const EchoContext = createContext(null);

export function useEcho(text) {
  const report = useContext(EchoContext);
  useEffect(() => {
    if (!report || !text) return undefined;
    report(text);
    return () => report(null);
  }, [report, text]);
}

export function useAnswerEcho(answer, syringe) {
  const isAsking = useTypingPause(Boolean(answer.doubt));
  useEcho(answer.doubt && !isAsking ? null : summarise(answer, syringe));
}

/** The screen's side: the `echo` to show, and `report` for the context, null with no keyboard. */
export function useEchoListener() {
  const isTyping = useKeyboardHeight() > 0;
  const [echo, setEcho] = useState(null);
  useAnnouncement(echo);
  return { echo, report: isTyping ? setEcho : null };
}
