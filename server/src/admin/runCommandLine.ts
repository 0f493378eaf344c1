import { parseArgs } from 'node:util';
import { DEFAULT_LANGUAGE } from '@quadside/rules/common/languages';
import { createContext, type ServerServices } from '../context';
import { RequestError } from '../errors';
import { presentError } from '../presenters/errors';
import type { Command } from './command';
import { allCommands } from './commands';

const EXIT_CODES = { success: 0, failure: 1, usage: 2 };

// In a user's name, these could drive the terminal, forge a row or reorder its text.
const UNSAFE_CHARACTER_PATTERN = /[\p{Control}\p{Bidi_Control}\u2028\u2029]/gu;

interface CommandLineDependencies {
  stdout: { write(text: string): unknown };
  stderr: { write(text: string): unknown };
  /** Not called for help or a usage error, so that neither needs any setting. */
  runWithServices(work: (services: ServerServices) => Promise<void>): Promise<void>;
}

class UsageError extends Error {}

function formatLine(...fields: string[]): string {
  return `${fields.map((field) => field.replace(UNSAFE_CHARACTER_PATTERN, ' ')).join('\t')}\n`;
}

function formatUsage({ name, parameters, flags = [] }: Command): string {
  return [
    name,
    ...parameters.map((parameter) => `<${parameter}>`),
    ...flags.map((flag) => `[${flag}]`),
  ].join(' ');
}

function formatHelp(): string {
  const entries = allCommands.map(
    (command) => `  ${formatUsage(command)}\n      ${command.summary}\n`,
  );
  return `Usage: npm run admin -- <command>\n\n${entries.join('')}`;
}

function parseCommandArguments(
  command: Command,
  args: string[],
): { values: Record<string, string>; flags: string[] } {
  const { positionals, tokens } = parseArgs({ args, strict: false, tokens: true });
  const options = tokens.filter((token) => token.kind === 'option');
  const flags = options.map(({ rawName }) => rawName);
  // A flag takes no value, so that `--confirm=false` cannot count as `--confirm`.
  const hasInvalidFlag = options.some(
    ({ rawName, value }) => value !== undefined || !command.flags?.includes(rawName),
  );
  if (hasInvalidFlag || positionals.length !== command.parameters.length) {
    throw new UsageError(`Usage: npm run admin -- ${formatUsage(command)}`);
  }
  const entries = positionals.map((value, index) => [command.parameters[index], value.trim()]);
  return { values: Object.fromEntries(entries), flags };
}

/** Runs one command, and resolves to the exit code of the process. */
export async function runCommandLine(
  [name = 'help', ...args]: string[],
  { stdout, stderr, runWithServices }: CommandLineDependencies,
): Promise<number> {
  if (name === 'help' || name === '--help') {
    stdout.write(formatHelp());
    return EXIT_CODES.success;
  }
  try {
    const command = allCommands.find((candidate) => candidate.name === name);
    if (!command) throw new UsageError(`Unknown command "${name}". "npm run admin" lists them`);
    const { values, flags } = parseCommandArguments(command, args);
    const printLine = (...fields: string[]): void => void stdout.write(formatLine(...fields));
    await runWithServices((services) =>
      command.run({ ...createContext(services, DEFAULT_LANGUAGE), printLine }, values, flags),
    );
    return EXIT_CODES.success;
  } catch (error) {
    const { message } =
      error instanceof RequestError ? presentError(error, DEFAULT_LANGUAGE) : (error as Error);
    stderr.write(formatLine(message));
    return error instanceof UsageError ? EXIT_CODES.usage : EXIT_CODES.failure;
  }
}
