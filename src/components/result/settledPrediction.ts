import type { Prediction } from '@/api/predictions';

/** The server sets every field of a settled prediction. */
export type SettledPrediction = { [Field in keyof Prediction]: NonNullable<Prediction[Field]> };

export function isSettled(prediction: Prediction): prediction is SettledPrediction {
  return prediction.status === 'settled';
}
