/**
 * Finds a word in many texts at once. One native scan of the joined texts is many times faster
 * than a call per text, because the engine on a phone has no JIT compiler.
 */
export class TextFinder {
  private readonly joinedText: string;
  private readonly endOffsets: number[];

  /** No text may contain a line break. */
  constructor(texts: readonly string[]) {
    let offset = 0;
    this.joinedText = texts.join('\n');
    this.endOffsets = texts.map((text) => (offset += text.length + 1));
  }

  /** The ascending indexes of the texts that contain `word`, which must not be empty. */
  findIndexes(word: string): number[] {
    const { joinedText, endOffsets } = this;
    const indexes: number[] = [];
    let index = 0;
    let offset = joinedText.indexOf(word);
    while (offset !== -1) {
      while ((endOffsets[index] ?? Infinity) <= offset) index += 1;
      indexes.push(index);
      offset = joinedText.indexOf(word, endOffsets[index]);
    }
    return indexes;
  }
}
