export type CapitalTerms = Readonly<{ currency: string; authorizedCapital: string; parValue: string }>;

/** It was in force up to the day before `replacedOn`. */
type EarlierCapital = CapitalTerms & Readonly<{ replacedOn: string }>;

/** From the start of one day to the close of another. */
export type Period = Readonly<{ from: string; to: string }>;

/** Its terms are today's. */
export type CapitalProfile = CapitalTerms &
  Readonly<{
    id: 'main';
    companyName?: string;
    /** Oldest first. */
    earlier?: readonly EarlierCapital[];
    updatedAt: string;
  }>;

export type CapitalAlteration = Readonly<{
  kind: 'capital-edited';
  before: CapitalProfile;
  after: CapitalProfile;
}>;
