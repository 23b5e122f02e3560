import {expect, type Locator} from '@playwright/test';
import type {E2eServer} from '../../server/test/e2eServer.js';
import type {Device} from './Device.js';

const ADVANCE_LABEL = /^(Próxima|Next|Siguiente|Ver resultado|See result)$/;
const LAST_ADVANCE_LABEL = /result/;

export function getOptions({page}: Device): Locator {
  return page.getByRole('button', {name: /^[A-D]: /, disabled: false});
}

export async function answerQuestion(
  device: Device,
  optionIndex = 0,
): Promise<void> {
  await getOptions(device).nth(optionIndex).click();
  await expect(device.getButton(ADVANCE_LABEL)).toBeVisible();
}

/** Leaves the answered question, and returns whether another one follows. */
export async function advanceMatch(device: Device): Promise<boolean> {
  const label = await device.getButton(ADVANCE_LABEL).innerText();
  await device.pressButton(ADVANCE_LABEL);
  await expect(device.getButton(ADVANCE_LABEL)).toBeHidden();
  return !LAST_ADVANCE_LABEL.test(label);
}

/** Answers every remaining question of the open match, by default with its first option. */
export async function playMatch(
  device: Device,
  getOptionIndex: () => Promise<number> = async () => 0,
): Promise<void> {
  do {
    await expect(getOptions(device).first()).toBeVisible();
    await answerQuestion(device, await getOptionIndex());
  } while (await advanceMatch(device));
}

/** Returns the correct option of the question that the server served last. */
export async function findServedCorrectIndex({
  database,
}: E2eServer): Promise<number> {
  const {rows} = await database.$client.query(`
    SELECT correct_index FROM matches
    JOIN questions ON questions.id = question_ids[jsonb_array_length(answers) + 1]
    ORDER BY question_served_at DESC NULLS LAST LIMIT 1`);
  return rows[0].correct_index;
}

/** Returns the correct option of the on-device question that is on screen. */
export async function findPracticeCorrectIndex({
  page,
}: Device): Promise<number> {
  const question = await page.waitForFunction(() => {
    const {match} =
      JSON.parse(localStorage.getItem('state/practice/0') ?? '{}').state ?? {};
    return match?.questions.find(
      ({prompt, options}: {prompt: string; options: string[]}) =>
        [...prompt.split('\n'), ...options].every(text =>
          document.body.textContent?.includes(text),
        ),
    );
  });
  return (await question.jsonValue()).correctIndex;
}
