/** English and Simplified Chinese. `{{name}}` is a parameter; a key with `_one` and `_other` forms takes `count`. */
export type Message = [english: string, chinese: string];

export interface MessageTree {
  [key: string]: Message | MessageTree;
}

/** Messages by the `code` of an API or validation error. */
export type ErrorMessages = Record<string, Message>;

type WithoutPluralSuffix<Key extends string> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;

export type MessagePath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends Message
    ? WithoutPluralSuffix<Key>
    : `${Key}.${MessagePath<Tree[Key]>}`;
}[keyof Tree & string];
