import type { components } from './schema.gen';

type Schemas = components['schemas'];

export type AlbumEntry = Schemas['AlbumEntry'];
export type AuthProvider = Schemas['AuthProvider'];
export type AuthResult = Schemas['AuthResult'];
export type BlockedProfile = Schemas['BlockedProfile'];
export type DailyFeature = Schemas['DailyFeature'];
export type DailyResult = Schemas['DailyResult'];
export type ErrorResponse = Schemas['ErrorResponse'];
export type FeedItem = Schemas['FeedItem'];
export type FormationType = Schemas['FormationType'];
export type Guide = Schemas['Guide'];
export type HelperOption = Schemas['HelperOption'];
export type HelperQuestion = Schemas['HelperQuestion'];
export type Outcome = Schemas['Outcome'];
export type Profile = Schemas['Profile'];
export type ProfileInput = Schemas['ProfileInput'];
export type ReferencePhoto = Schemas['ReferencePhoto'];
export type ReportInput = Schemas['ReportInput'];
export type Spotting = Schemas['Spotting'];
export type SpottingDetail = Schemas['SpottingDetail'];
export type SpottingInput = Schemas['SpottingInput'];
export type StarAward = Schemas['StarAward'];
export type Vote = Schemas['Vote'];
export type VoteInput = Schemas['VoteInput'];

export type Page<Item> = Omit<Schemas['SpottingPage'], 'items'> & { items: Item[] };
