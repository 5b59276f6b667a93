import type {
  BlockedProfile,
  Outcome,
  Profile,
  ReportInput,
  Spotting,
  StarAward,
  Vote,
} from '@/services/api/types';

/** Records hold the stored fields of each entity. Responses add the derived ones. */
export interface ProfileRecord extends Pick<
  Profile,
  'id' | 'displayName' | 'country' | 'memberNumber' | 'allowsPhotoReuse' | 'createdAt'
> {
  email: string;
}

export interface SpottingRecord extends Omit<Spotting, 'starsAwarded' | 'imageUrl' | 'thumbUrl'> {
  ownerId: string;
}

export interface VoteRecord extends Vote {
  voterId: string;
}

export interface StarAwardRecord extends StarAward {
  profileId: string;
}

export interface OutcomeRecord extends Outcome {
  profileId: string;
}

export interface ReportRecord extends ReportInput {
  spottingId: string;
  reporterId: string;
}

export interface BlockRecord extends BlockedProfile {
  blockerId: string;
}

export interface SignInCodeRecord {
  code: string;
  attemptCount: number;
}

/** The fields of a MailDev message, so that one client reads either inbox. */
export interface EmailMessage {
  id: string;
  to: { address: string }[];
  subject: string;
  text: string;
  time: string;
}
