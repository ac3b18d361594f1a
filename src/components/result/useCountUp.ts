import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const STEP_COUNT = 24;
const STEP_INTERVAL_MS = 30;

/** Counts from zero to `target`, slowing down toward the end. */
export function useCountUp(target: number): number {
  const [step, setStep] = useState(useReducedMotion() ? STEP_COUNT : 0);

  useEffect(() => {
    if (step === STEP_COUNT) return;
    const timer = setTimeout(() => setStep(step + 1), STEP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [step]);

  return Math.round(target * (1 - (1 - step / STEP_COUNT) ** 3));
}
