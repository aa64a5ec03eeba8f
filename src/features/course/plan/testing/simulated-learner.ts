import type { Word } from '@/catalogue';
import type { Assessment, Fault, Focus, LanguageCode } from '@/scoring';
import { type Day, localDay } from '@/storage/local-day';
import { COURSE } from '@/storage/preferences';
import type { PracticeStorage } from '@/storage/storage';
import { statsOf, type TestDevice } from '@/storage/testing/device';

import { type CourseRecord, readCourseRecord, type Session } from '../record';
import { sessionFor, stepsLeft } from '../session';
import { answerOf, checkWords, type Finding, findingsOf, withAnswer } from '../sound-check';
import type { Learner } from '../standing';

const RIGHT = 93;
const WRONG = 15;
const WRONG_TOTAL = 55;
const TOTAL_WITH_A_SLIP = 78;

/** What the scorer would make of a word in which every one of the `wrong` phones came out as `heard`. */
export function assessmentOf(word: Word, wrong: readonly string[], focus?: Focus, heard = 'ə'): Assessment {
  const phones = word.phones.map(({ ipa }) => ({
    ipa,
    ...(wrong.includes(ipa) ? { score: WRONG, heard } : { score: RIGHT }),
    startMs: 0,
    endMs: 0,
  }));
  const faults = phones.flatMap(({ score }, index): Fault[] =>
    score === WRONG ? [{ kind: 'sound', index }] : [],
  );
  const practisedWrongly = focus?.feature === 'sound' && phones[focus.index]?.score === WRONG;
  const total = practisedWrongly ? WRONG_TOTAL : faults.length > 0 ? TOTAL_WITH_A_SLIP : RIGHT;
  return { total, sound: total, length: RIGHT, pitch: RIGHT, phones, faults, curves: null, hazy: false };
}

/** Goes through the course as the screens do, on real storage. Only the scorer is stood in for. */
export class SimulatedLearner {
  /** The phones that always come out wrongly. */
  wrong: readonly string[] = [];

  constructor(
    private readonly device: TestDevice,
    public storage: PracticeStorage,
    private readonly language: LanguageCode,
  ) {
    storage.updateSettings({ keepRecordings: false });
  }

  get today(): Day {
    return localDay(this.device.time);
  }

  get record(): CourseRecord {
    return readCourseRecord(this.storage.store.getCell(COURSE, this.language, 'json') as string | undefined);
  }

  /** Wakes at nine in the morning. */
  sleep(nights = 1): void {
    const { time } = this.device;
    this.device.time = new Date(time.getFullYear(), time.getMonth(), time.getDate() + nights, 9);
  }

  async takeCheck(): Promise<Finding[]> {
    do {
      const { record, language } = this;
      const word = checkWords(language, record.answers)[record.answers.length];
      const assessment = assessmentOf(word, this.wrong);
      (
        await this.storage.saveCheck(word, { assessment, tips: [], samples: new Float32Array() })
      )._unsafeUnwrap();
      this.save(withAnswer(record, language, answerOf(word, assessment), this.device.time));
    } while (this.record.answers.length > 0);
    return findingsOf(this.record.check!.answers);
  }

  async learner(): Promise<Learner> {
    const { language } = this;
    return { language, stats: await statsOf(this.storage, language), check: this.record.check };
  }

  async openSession(): Promise<Session> {
    const session = sessionFor(await this.learner(), this.record.session, this.today);
    this.save({ session });
    return session;
  }

  async practise(steps = Infinity): Promise<Session> {
    let session = await this.openSession();
    for (const { example } of stepsLeft(session).slice(0, steps)) {
      if (example) {
        const assessment = assessmentOf(example.word, this.wrong, example.focus);
        const take = { assessment, tips: [], samples: new Float32Array() };
        (await this.storage.savePractice(example, take))._unsafeUnwrap();
      }
      session = { ...session, stepsDone: session.stepsDone + 1 };
      this.save({ session });
    }
    return session;
  }

  /** Each day's session, for so many days from tomorrow. */
  async practiseDaily(days: number): Promise<Session[]> {
    const sessions: Session[] = [];
    for (let day = 0; day < days; day++) {
      this.sleep();
      sessions.push(await this.practise());
    }
    return sessions;
  }

  private save(changes: Partial<CourseRecord>): void {
    this.storage.setCourseRecord(this.language, JSON.stringify({ ...this.record, ...changes }));
  }
}
