import { sendRequest } from './client';
import { parseIntegerCursor } from './cursors';
import type { Page, Schemas } from './types';

export type Profile = Schemas['ProfileResponse'];
export type BalanceReset = Schemas['ResetResponse'];
export type RecordEntry = Schemas['PredictionResponse'] | BalanceReset;
export type AssetPoint = Schemas['AssetPoint'];
export type TitleProgress = Schemas['TitleProgress'];
export type Analysis = Schemas['AnalysisResponse'];
export type AnalysisScores = Schemas['AnalysisScores'];
export type AnalysisFigures = Schemas['AnalysisFigures'];
export type TradingStyle = NonNullable<Analysis['style']>;

export function getProfile(userId: string): Promise<Profile> {
  return sendRequest('get', '/profiles/{profile_id}', { path: { profile_id: userId } });
}

export function listRecordEntries(
  userId: string,
  cursor: string | null,
): Promise<Page<RecordEntry>> {
  return sendRequest('get', '/profiles/{profile_id}/trades', {
    path: { profile_id: userId },
    query: { cursor: parseIntegerCursor(cursor) },
  });
}

export async function listAssetPoints(userId: string): Promise<AssetPoint[]> {
  const path = { profile_id: userId };
  return (await sendRequest('get', '/profiles/{profile_id}/asset-history', { path })).items;
}

export async function listTitleProgress(userId: string): Promise<TitleProgress[]> {
  const path = { profile_id: userId };
  return (await sendRequest('get', '/profiles/{profile_id}/titles', { path })).items;
}

export function getAnalysis(userId: string): Promise<Analysis> {
  return sendRequest('get', '/profiles/{profile_id}/analysis', { path: { profile_id: userId } });
}
