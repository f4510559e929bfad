import { createInterface } from 'node:readline/promises';
import { text } from 'node:stream/consumers';
import { SetupError } from '../platform/settings/config';

async function question(label: string, hidden: boolean): Promise<string> {
  // With no output, the terminal is in raw mode and nothing echoes what is typed.
  const terminal = createInterface({
    input: process.stdin,
    output: hidden ? undefined : process.stderr,
    terminal: true,
  });
  if (hidden) process.stderr.write(`${label}: `);
  try {
    return await terminal.question(`${label}: `);
  } catch {
    throw new SetupError('Cancelled.');
  } finally {
    terminal.close();
    if (hidden) process.stderr.write('\n');
  }
}

/** Asks for an option that was left out, or names it when there is nobody to ask. */
export async function ask(label: string, option: string): Promise<string> {
  if (!process.stdin.isTTY) throw new SetupError(`${label} is required: give ${option}.`);
  return question(label, false);
}

/** Never an argument, which other users of the machine could read. */
export async function askSecret(label: string, variable: string): Promise<string> {
  const given = process.env[variable];
  if (given) return given;
  if (!process.stdin.isTTY) {
    const piped = (await text(process.stdin)).replace(/\r?\n$/, '');
    if (!piped) throw new SetupError(`${label} is required: set ${variable}, or give it on standard input.`);
    return piped;
  }
  const typed = await question(label, true);
  if (typed !== (await question(`${label} again`, true))) throw new SetupError('The two entries differ.');
  return typed;
}
