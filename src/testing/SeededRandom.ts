import {
  unsafeUniformIntDistribution,
  mersenne,
  type RandomGenerator,
} from 'pure-rand';
import uuid from 'react-native-uuid';

const WORDS =
  'call book pay renew order collect send check dentist tablets passport boiler garden tickets invoice groceries lunch train birthday insurance school parcel recipe meeting'.split(
    ' ',
  );

/** Generates the same values for the same seed. */
export class SeededRandom {
  private readonly generator: RandomGenerator;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  /** Both `min` and `max` are inclusive. */
  generateInteger(min: number, max: number): number {
    return unsafeUniformIntDistribution(min, max, this.generator);
  }

  generateBoolean(truePercent: number): boolean {
    return this.generateInteger(1, 100) <= truePercent;
  }

  generateId(): string {
    const words = Uint32Array.from({ length: 4 }, () =>
      this.generator.unsafeNext(),
    );
    return uuid.v4({ random: [...new Uint8Array(words.buffer)] });
  }

  generateText(minWordCount: number, maxWordCount: number): string {
    const length = this.generateInteger(minWordCount, maxWordCount);
    return Array.from({ length }, () => this.pickItem(WORDS)).join(' ');
  }

  /** `items` must not be empty. */
  pickItem<const Item>(items: readonly Item[]): Item {
    return items[this.generateInteger(0, items.length - 1)]!;
  }
}
