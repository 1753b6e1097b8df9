// Local permission prompts, answered as set beforehand. A step that has not
// been asked for is reported as an obstacle, but only a refusal blocks anything.

import type { Obstacle, Permissions, PermissionStep } from '@stop-alarm/engine';
import type { Recorder } from './recorder';

export type PermissionAnswer = 'grant' | 'refuse';

const STEPS: PermissionStep[] = ['location', 'notifications', 'motion'];

/** Refusing the location step means allowing it only while the app is in use. */
const REFUSED: Record<PermissionStep, Obstacle> = {
  location: 'backgroundLocation',
  notifications: 'notifications',
  motion: 'motion',
};

export interface LocalPermissions {
  port: Permissions;
  setAnswer(step: PermissionStep, answer: PermissionAnswer): void;
  setObstacles(obstacles: Obstacle[]): void;
  blocked(by: Obstacle[]): boolean;
}

export function createLocalPermissions(recorder: Recorder): LocalPermissions {
  const answers = new Map<PermissionStep, PermissionAnswer>();
  const asked = new Set<PermissionStep>();
  let further: Obstacle[] = [];

  const blocking = (): Obstacle[] =>
    STEPS.filter(step => asked.has(step) && answers.get(step) === 'refuse')
      .map(step => REFUSED[step])
      .concat(further);

  return {
    port: {
      check: () =>
        recorder.answer(() => [
          ...new Set([
            ...STEPS.filter(each => !asked.has(each)),
            ...blocking(),
          ]),
        ]),
      request: step => recorder.answer(() => void asked.add(step)),
      openSettings: obstacle =>
        recorder.answer(() =>
          recorder.record({
            openedSettings: [...recorder.seen.openedSettings, obstacle],
          })
        ),
    },
    setAnswer(step, answer) {
      answers.set(step, answer);
    },
    setObstacles(obstacles) {
      further = obstacles;
    },
    blocked: by => blocking().some(obstacle => by.includes(obstacle)),
  };
}
