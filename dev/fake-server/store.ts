import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { AuthProvider, DailyFeature, FormationType, Guide } from '@/services/api/types';
import bundledGuide from '../../src/assets/guide.gen.json';
import { HttpError } from './errors';
import type {
  BlockRecord,
  EmailMessage,
  OutcomeRecord,
  ProfileRecord,
  ReportRecord,
  SignInCodeRecord,
  SpottingRecord,
  StarAwardRecord,
  VoteRecord,
} from './records';

/** The fake server's database. Tests may read and write it directly. */
export class Store {
  guide = JSON.parse(JSON.stringify(bundledGuide)) as Guide;
  authProviders: AuthProvider[] = [];
  signInCodesByEmail = new Map<string, SignInCodeRecord>();
  emailsBySocialCode = new Map<string, string>();
  emailsByToken = new Map<string, string>();
  bannedEmails = new Set<string>();
  societyMemberNumbers = new Set<string>();
  profiles: ProfileRecord[] = [];
  spottings: SpottingRecord[] = [];
  votes: VoteRecord[] = [];
  starAwards: StarAwardRecord[] = [];
  outcomes: OutcomeRecord[] = [];
  reports: ReportRecord[] = [];
  blocks: BlockRecord[] = [];
  dailyFeatures: DailyFeature[] = [];
  outbox: EmailMessage[] = [];
  readonly events = new EventEmitter<{ outcome: [OutcomeRecord] }>();
  private lastTimestampMs = 0;

  constructor(
    readonly publicUrl: string,
    readonly mediaDirectory: string
  ) {}

  /** Strictly increasing, so that records created in the same millisecond keep their order. */
  createTimestamp(): string {
    this.lastTimestampMs = Math.max(Date.now(), this.lastTimestampMs + 1);
    return new Date(this.lastTimestampMs).toISOString();
  }

  createSession(email: string): string {
    const token = randomUUID();
    this.emailsByToken.set(token, email);
    return token;
  }

  findProfileByEmail(email: string | undefined): ProfileRecord | undefined {
    return this.profiles.find(profile => profile.email === email);
  }

  getProfile(profileId: string): ProfileRecord {
    const profile = this.profiles.find(({ id }) => id === profileId);
    if (!profile) {
      throw new HttpError('not_found', `profile ${profileId} does not exist`);
    }
    return profile;
  }

  getFormationType(typeId: string): FormationType {
    const formationType = this.guide.types.find(({ id }) => id === typeId);
    if (!formationType) {
      throw new HttpError('unknown_type', `typeId ${typeId} is not in the guide`);
    }
    return formationType;
  }

  sendEmail(address: string, subject: string, text: string): void {
    const time = this.createTimestamp();
    this.outbox.push({ id: randomUUID(), to: [{ address }], subject, text, time });
  }
}
