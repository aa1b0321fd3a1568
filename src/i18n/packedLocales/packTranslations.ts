/** The contents of a file in src/i18n/locales/. */
export interface TextTree {
  [name: string]: string | TextTree;
}

/** The keys of all languages. A number is the index of the key's text in every TextList. */
export interface KeyTree {
  [name: string]: number | KeyTree;
}

/** One language's texts, with null for each key that it lacks, such as a plural form. */
export type TextList = readonly (string | null)[];

/** Stores the keys once for all of textTrees. textLists has the order of textTrees. */
export function packTranslations(textTrees: readonly TextTree[]): {
  keyTree: KeyTree;
  textLists: TextList[];
} {
  const textLists = textTrees.map((): (string | null)[] => []);
  let keyCount = 0;

  function packNodes(nodes: readonly (string | TextTree | undefined)[]): number | KeyTree {
    if (nodes.some((node) => typeof node === 'object')) {
      return packGroups(nodes.map((node) => (typeof node === 'object' ? node : {})));
    }
    nodes.forEach((node, index) => textLists[index]?.push(typeof node === 'string' ? node : null));
    return keyCount++;
  }

  function packGroups(groups: readonly TextTree[]): KeyTree {
    const names = [...new Set(groups.flatMap(Object.keys))];
    return Object.fromEntries(
      names.map((name) => [name, packNodes(groups.map((group) => group[name]))]),
    );
  }

  return { keyTree: packGroups(textTrees), textLists };
}

export function unpackTranslations(keyTree: KeyTree, textList: TextList): TextTree {
  const textTree: TextTree = {};
  for (const [name, node] of Object.entries(keyTree)) {
    const value = typeof node === 'number' ? textList[node] : unpackTranslations(node, textList);
    if (value) {
      textTree[name] = value;
    }
  }
  return textTree;
}
