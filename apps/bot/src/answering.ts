import type { Answer, BotOrders, Messenger, Question } from "@ems/client";

import { HOUR_MS } from "@ems/client";

import type { Model } from "./model.ts";

import { followKnowledge } from "./knowledge.ts";
import { phrasesIn } from "./strings.ts";
import { keywordTest } from "./words.ts";

/** Anyone can make a bot and write to it, so it gets no more of the model than a person does. */
const WORDINGS_PER_HOUR = 300;

/** One bot's mind: the escalation keyword, then the rules, then its owner's knowledge base. */
export function createAnswering(
    { business, desk }: Messenger,
    model: Model | undefined,
): (question: Question) => Promise<Answer> {
    const search = followKnowledge(business);
    let used = { count: 0, hour: 0 };

    function mayAskModel(): boolean {
        const hour = Math.floor(Date.now() / HOUR_MS);
        used = { count: hour === used.hour ? used.count + 1 : 1, hour };
        return used.count <= WORDINGS_PER_HOUR;
    }

    async function fromKnowledge(
        question: string,
        { locale }: BotOrders,
    ): Promise<string | undefined> {
        const passages = await search(question);
        const [best] = passages;
        if (!best) return undefined;
        const worded =
            model && mayAskModel() ? await model(question, passages) : "failed";
        if (worded === "no-answer") return undefined;
        const [text, used] =
            worded === "failed"
                ? [`“${best.text}”`, [best]]
                : [worded.text, passages];
        const titles = [...new Set(used.map(({ title }) => title))].join(", ");
        return `${text}\n\n${phrasesIn(locale)("source", { titles })}`;
    }

    async function replyTo(
        { customer, isFirst, text }: Question,
        orders: BotOrders,
    ): Promise<Answer> {
        const { escalateKeyword: keyword, locale, ownerId } = orders;
        const phrase = phrasesIn(locale);
        const mentions = keywordTest(text);
        if (mentions(keyword)) {
            return {
                handover: {
                    handedBack: phrase("handedBack"),
                    ownerId,
                    takenOver: phrase("takenOver"),
                    waiting: phrase("waiting", {
                        name: `@${customer.handle ?? ""}`,
                    }),
                },
                texts: [phrase("escalated")],
            };
        }
        // The longest keyword is the most exact: "holiday hours" goes before "hours".
        const rule = (await business.rules())
            .sort((a, b) => b.keyword.length - a.keyword.length)
            .find((candidate) => mentions(candidate.keyword));
        const reply = rule?.reply ?? (await fromKnowledge(text, orders));
        if (reply) return { texts: [reply] };
        // The greeting has just offered a person.
        return { texts: isFirst ? [] : [phrase("noMatch", { keyword })] };
    }

    return async (question) => {
        const [orders, status] = await Promise.all([
            desk.orders(),
            business.statusOf(question.customer.id),
        ]);
        if (!orders.enabled || status !== "person") return { texts: [] };
        const answer = await replyTo(question, orders);
        if (!question.isFirst) return answer;
        const notice = phrasesIn(orders.locale)("automated", {
            keyword: orders.escalateKeyword,
        });
        return {
            ...answer,
            texts: [`${orders.greeting}\n${notice}`, ...answer.texts],
        };
    };
}
