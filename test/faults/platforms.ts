import { FakeIosStorage } from '../fakes/fakeIosStorage';
import { FakeStorage } from '../fakes/fakeStorage';

/** Rows for `describe.each`: a platform name and the class of its storage fake. */
export const PLATFORMS = [
  ['Android', FakeStorage],
  ['iOS', FakeIosStorage],
] as const;
