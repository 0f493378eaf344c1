export interface SurveyOption {
  id: string;
  label: string;
  /** Present only if the viewer may see the tally, as is `percent`. */
  votes?: number;
  percent?: number;
}

/** A survey's results. Only voters receive them until the survey closes. */
export interface Tally {
  options: Required<SurveyOption>[];
  voterCount: number;
  /** Increases with each vote, so that a client can discard a tally that arrives out of order. */
  tallyVersion: number;
}

export interface Survey extends Partial<Omit<Tally, 'options'>> {
  question: string;
  multiple: boolean;
  closesAt: string | null;
  closed: boolean;
  /** `options` and `multiple` cannot be edited while this is true. */
  hasVotes: boolean;
  options: SurveyOption[];
  /** Empty if the viewer has not voted. */
  myOptionIds: string[];
}
