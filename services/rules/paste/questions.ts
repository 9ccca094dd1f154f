// Whatever a paste cannot be sure of is a question, and Confirm waits for its answer.

/** The label of each possible answer. */
export type Choices = Readonly<Record<string, string>>;

/** By the key of a case. */
export type Answers = ReadonlyMap<string, string>;

export type Topic = Readonly<{
  text: string;
  /** Stands for the text in the keys of answers, where several questions are answered alike. */
  id?: string;
  advice?: string;
  choices: Choices;
  /** A way to answer beside the choices: pick a date or a holder, mend the row, or paste the rest. */
  tool?: 'date' | 'holder' | 'mend' | 'rest';
  /** Its cases seldom have the same answer. */
  isOneByOne?: boolean;
}>;

/** A row, a name or a value that is asked about. */
export type Subject = Readonly<{
  key: string | number;
  /** A function, since few of 10,000 are ever shown. */
  describe(): string;
  row?: number;
  /** Those that it has beside the topic's. */
  choices?: Choices;
}>;

export type QuestionCase = Readonly<{ key: string; subject: Subject; answer?: string }>;
export type PasteQuestion = Topic & Readonly<{ cases: QuestionCase[] }>;

export const LEAVE_OUT = 'leave out';
export const KEEP = 'keep';
export const COUNT_OR_NOT: Choices = { [KEEP]: 'Count', [LEAVE_OUT]: 'Leave out' };
/** The topic of what the user decides about a row as a whole. */
export const ROW_TOPIC = 'row';

export const answerKey = (topic: string, subject: Subject['key']): string => `${topic}\n${subject}`;

export const isOpen = ({ cases }: PasteQuestion): boolean => cases.some(({ answer }) => answer === undefined);

/** Collects the questions of one reading. Each case has its own answer, so no answer settles another question. */
export class Questions {
  private readonly byText = new Map<string, PasteQuestion>();
  private readonly asked = new Set<string>();

  constructor(private readonly answers: Answers) {}

  /** The answer, if one was given and still fits. */
  ask(topic: Topic, subject: Subject, acceptsOther?: (answer: string) => boolean): string | undefined {
    const key = answerKey(topic.id ?? topic.text, subject.key);
    const given = this.answers.get(key);
    const fits =
      given !== undefined && (topic.choices[given] ?? subject.choices?.[given] ?? acceptsOther?.(given));
    const answer = fits ? given : undefined;
    if (this.asked.has(key)) return answer;
    this.asked.add(key);
    if (!this.byText.has(topic.text)) this.byText.set(topic.text, { ...topic, cases: [] });
    this.byText.get(topic.text)!.cases.push({ key, subject, answer });
    return answer;
  }

  /** What the user said without being asked. */
  volunteered(topic: string, subject: Subject['key']): string | undefined {
    return this.answers.get(answerKey(topic, subject));
  }

  /** Whether the list was cut comes first, since a cut row raises questions of its own. */
  all(): PasteQuestion[] {
    const all = [...this.byText.values()];
    return [...all.filter(({ tool }) => tool === 'rest'), ...all.filter(({ tool }) => tool !== 'rest')];
  }

  hasOpen(): boolean {
    return this.all().some(isOpen);
  }
}
