// A link stops short of the punctuation that ends its sentence, but keeps brackets that it opened itself.
const LINK =
  /\b((?:https?:\/\/|www\.)(?:[^\s<>()]|\([^\s<>()]*\))*(?:[^\s<>().,;:!?'"\]”’»]|\([^\s<>()]*\)))/i;

/** Text as its runs of plain words and web links. No other scheme becomes a link. */
export function splitLinks(text: string): { text: string; url?: string }[] {
  return text
    .split(LINK)
    .map((run, index) =>
      index % 2 === 0 ? { text: run } : { text: run, url: run.replace(/^www\./i, 'https://$&') },
    );
}
