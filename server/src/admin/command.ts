import type { Context } from '../context';

export interface CommandContext extends Context {
  /** Writes `fields` to standard output as one tab-separated line. */
  printLine(...fields: string[]): void;
}

export interface Command<Parameter extends string = string> {
  name: string;
  summary: string;
  /** The required positional arguments, in order. */
  parameters: Parameter[];
  /** Optional switches, such as `--hashes`. */
  flags?: string[];
  /** Reports a failure by throwing an error whose message is for the operator. */
  run(context: CommandContext, values: Record<Parameter, string>, flags: string[]): Promise<void>;
}
