import type { KnowledgeDocument, Messenger } from "@ems/client";

import MiniSearch from "minisearch";
import { setImmediate as nextTurn } from "node:timers/promises";

import { termsOf } from "./words.ts";

const PASSAGE_LENGTH = 700;
const BEST_PASSAGES = 3;
const MOST_TERMS = 64;
const SHORTEST_STEM = 4;
const INFLECTED = /^[\p{sc=Latin}\p{sc=Cyrillic}]+$/u;

/** Up to a passage's length, ending at a line, a sentence or a word where it can. */
const PIECE = new RegExp(
    [
        `.{1,${PASSAGE_LENGTH}}$`,
        ...["\\n", "(?:[.!?]\\s|[。！？។])", "\\s"].map(
            (end) => `.{200,${PASSAGE_LENGTH}}${end}`,
        ),
        `.{1,${PASSAGE_LENGTH}}`,
    ].join("|"),
    "gsu",
);

/** A short line that is no sentence. It belongs with the paragraph under it. */
const HEADING = /^(?:#.*|.{0,60}[^.!。！។\d])$/u;

/** Words of a question that say nothing of its subject, so that they alone find no passage. */
const FILLER = new Set(
    termsOf(`
        a about am an and any are as at be can could did do does for from get have hello hi how i if in is it
        me much my no not of on or please s should t thank thanks that the there this to want was we what when
        where which who why will with would yes you your
        apa apakah ada adakah anda bagaimana berapa boleh dan di ini itu ke saya untuk yang
        bạn của gì không là nào tôi và thế như
        al como cual de del el en es la las los para por que se un una y
        ce des du est et je le les pour quel quelle une vous
        das der die ein eine ich ist sie und wie zu
        com da e o os qual um uma
        в и как ли на не у что я
        的 了 吗 嗎 呢 是 在 有 我 你 你们 你們 请问 請問 什么 什麼 怎么 怎麼 可以
        か が です で と に の は ます も を し て た 何 あり でき
        ครับ ค่ะ คะ ที่ ได้ มี ไหม อะไร เป็น การ ของ คุณ
        ទេ តើ មាន ជា នៅ អ្វី បាន ខ្ញុំ អ្នក
        나요 니까 니다 습니 어떻 떻게 있나 무엇 인가 가요
    `),
);

export interface Passage {
    text: string;
    title: string;
}

interface Index {
    /** Adds a document, in place of any with its id. */
    put: (document: KnowledgeDocument) => void;
    remove: (documentId: string) => void;
    /** The best passages first, and none if nothing is about the question. */
    search: (question: string) => Passage[];
}

export function createIndex(): Index {
    const passages = new Map<string, Passage[]>();
    const index = new MiniSearch<Passage>({
        fields: ["title", "text"],
        storeFields: ["title", "text"],
        tokenize: termsOf,
    });

    function remove(documentId: string): void {
        index.removeAll(passages.get(documentId) ?? []);
        passages.delete(documentId);
    }

    function put({ id, text: whole, title }: KnowledgeDocument): void {
        remove(id);
        const pieces = passagesOf(whole).map((text, place) => ({
            id: `${id}/${place}`,
            text,
            title,
        }));
        passages.set(id, pieces);
        index.addAll(pieces);
    }

    function search(question: string): Passage[] {
        const terms = [...new Set(termsOf(question))]
            .filter((term) => !FILLER.has(term))
            .slice(0, MOST_TERMS);
        const stems = new Set(terms.map(stemOf));
        return index
            .search([...new Set(terms.flatMap(formsOf))].join(" "), {
                boost: { title: 0.5 },
                prefix: (term) =>
                    stems.has(term) && term.length >= SHORTEST_STEM,
                tokenize: (text) => text.split(" "),
            })
            .slice(0, BEST_PASSAGES)
            .map(({ text, title }) => ({
                text: String(text),
                title: String(title),
            }));
    }

    return { put, remove, search };
}

/** Searches one bot's documents. Each call reads those that changed first, so an edit counts at once. */
export function followKnowledge(
    business: Messenger["business"],
): (question: string) => Promise<Passage[]> {
    const index = createIndex();
    const versions = new Map<string, string>();
    let lastUpdate = Promise.resolve();

    async function update(): Promise<void> {
        const listed = await business.documents();
        const kept = new Set(listed.map(({ id }) => id));
        for (const id of versions.keys()) {
            if (kept.has(id)) continue;
            index.remove(id);
            versions.delete(id);
            // Other bots share this process.
            await nextTurn();
        }
        for (const document of listed) {
            const version = JSON.stringify(document);
            if (versions.get(document.id) === version) continue;
            index.put(await business.document(document.id));
            versions.set(document.id, version);
        }
    }

    return async (question) => {
        lastUpdate = lastUpdate.then(update, update);
        await lastUpdate;
        return index.search(question);
    };
}

/** A word with up to four letters cut off its end, so that "shipping" finds "ship". */
function formsOf(term: string): string[] {
    if (!INFLECTED.test(term)) return [term];
    return [0, 1, 2, 3, 4].map((cut) =>
        term.slice(0, Math.max(SHORTEST_STEM, term.length - cut)),
    );
}

function passagesOf(text: string): string[] {
    const paragraphs: string[] = [];
    let heading = "";
    for (const paragraph of text.split(/\n\s*\n/).map((part) => part.trim())) {
        if (HEADING.test(paragraph))
            heading += `${paragraph.replace(/^#+\s*/, "")}\n`;
        else {
            paragraphs.push(heading + paragraph);
            heading = "";
        }
    }
    return [...paragraphs, heading]
        .flatMap((paragraph) => paragraph.match(PIECE) ?? [])
        .map((passage) => passage.trim())
        .filter(Boolean);
}

/** The form that may also begin a longer word, so that "delivery" finds "delivered". */
function stemOf(term: string): string {
    return formsOf(term)[1] ?? term;
}
