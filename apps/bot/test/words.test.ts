import * as fc from "fast-check";
import { expect, test } from "vitest";

import { createIndex, followKnowledge } from "../src/knowledge.ts";
import { keywordTest } from "../src/words.ts";

function searchOf(documents) {
    const index = createIndex();
    for (const [id, document] of documents.entries())
        index.put({ ...document, id });
    return index.search;
}

test.each([
    ["hours", "hours?"],
    ["hours", "¿ＨＯＵＲＳ！"],
    ["Hours?", "your after-hours line"],
    ["opening hours", "Opening,  hours"],
    ["wifi", "Is there Wi-Fi?"],
    ["hours", "请问hours是什么"],
    ["营业时间", "请问你们的营业时间是几点？"],
    ["営業時間", "営業時間を教えてください"],
    ["セール", "ｾｰﾙはいつ？"],
    ["ราคา", "สินค้านี้ราคาเท่าไหร่ครับ"],
    ["ทำการ", "เวลาทำการกี่โมง"],
    ["តម្លៃ", "តើតម្លៃប៉ុន្មាន"],
    ["영업시간", "영업시간은 어떻게 되나요?"],
    ["giờ mở cửa", "GIỜ MỞ CỬA?".normalize("NFD")],
    ["समय", "आपका समय क्या है?"],
])("%s is found in %s", (keyword, text) => {
    expect(keywordTest(text)(keyword)).toBe(true);
});

test.each([
    ["hours", "afterhours"],
    ["hour", "hours"],
    ["ours", "hours"],
    ["human", "humanity"],
    ["bán", "bạn"],
    ["ตา", "ตารางเวลา"],
    ["?", "what?"],
])("%s is not found in %s", (keyword, text) => {
    expect(keywordTest(text)(keyword)).toBe(false);
});

test("a word is found between any separators, and never inside a longer word", () => {
    const word = fc.stringMatching(/^[a-z]{1,12}$/);
    const gap = fc.constantFrom(" ", "\n", "?!", "。", "'", "😀");
    fc.assert(
        fc.property(word, word, gap, (keyword, other, between) => {
            expect(
                keywordTest(other + between + keyword.toUpperCase() + between)(
                    keyword,
                ),
            ).toBe(true);
            expect(keywordTest(other + keyword)(keyword)).toBe(false);
        }),
        { seed: 7 },
    );
});

const TOPICS = [
    [
        "Do you give refunds?",
        "A refund takes five days.",
        "We deliver to every island.",
    ],
    ["请问怎么退款？", "退款需要五天。", "我们配送到所有岛屿。"],
    ["請問可以退款嗎？", "退款需要五天。", "我們配送到所有島嶼。"],
    [
        "返金はできますか",
        "返金には五日かかります。",
        "すべての島に配送します。",
    ],
    [
        "환불은 어떻게 하나요?",
        "환불에는 5일이 걸립니다.",
        "모든 섬으로 배송합니다.",
    ],
    ["ขอคืนเงินได้ไหมครับ", "การคืนเงินใช้เวลาห้าวัน", "เราจัดส่งทุกเกาะ"],
    ["តើតម្លៃប៉ុន្មាន", "តម្លៃសំបុត្រគឺប្រាំដុល្លារ។", "យើងដឹកជញ្ជូនទៅគ្រប់កោះ។"],
    [
        "hoan tien the nao",
        "Hoàn tiền mất năm ngày.",
        "Chúng tôi giao đến mọi đảo.",
    ],
    [
        "Boleh saya dapat bayaran balik?",
        "Bayaran balik mengambil lima hari.",
        "Kami menghantar ke semua pulau.",
    ],
    [
        "Apakah ada pengembalian dana?",
        "Pengembalian dana perlu lima hari.",
        "Kami mengirim ke semua pulau.",
    ],
    [
        "¿Hacen reembolsos?",
        "El reembolso tarda cinco días.",
        "Enviamos a todas las islas.",
    ],
    [
        "Un remboursement ?",
        "Les remboursements prennent cinq jours.",
        "Nous livrons partout.",
    ],
    [
        "Gibt es Erstattungen?",
        "Eine Erstattung dauert fünf Tage.",
        "Wir liefern überall.",
    ],
    [
        "Fazem devolucao?",
        "A devolução demora cinco dias.",
        "Entregamos em todas as ilhas.",
    ],
    [
        "Как сделать возврат?",
        "Срок возврата пять дней.",
        "Мы доставляем везде.",
    ],
    ["रिफंड कब मिलेगा?", "रिफंड में पाँच दिन लगते हैं।", "हम हर द्वीप पर भेजते हैं।"],
    [
        "متى استرداد المبلغ؟",
        "استرداد المبلغ يستغرق خمسة أيام.",
        "نوصل إلى كل الجزر.",
    ],
];

test.each(TOPICS)("%s finds its passage", async (question, answer, other) => {
    const search = searchOf([
        { text: other, title: "A" },
        { text: answer, title: "B" },
    ]);
    expect(search(question)).toEqual([{ text: answer, title: "B" }]);
});

test("a passage keeps its heading, and filler words alone find nothing", async () => {
    const text = `# Parking\n\nIt is behind the shop.\n\n${"We deliver daily. ".repeat(200)}`;
    const search = searchOf([{ text, title: "FAQ" }]);
    expect(search("Where is the parking?")[0].text).toBe(
        "Parking\nIt is behind the shop.",
    );
    expect(search("deliver")[0].text).toMatch(/^We.{200,700}\.$/);
    expect(search("What is the weather?")).toEqual([]);
});

test("only documents that changed are read again, and what they said before is forgotten", async () => {
    const documents = new Map([
        ["a", "Parking is behind the shop."],
        ["b", "Parcels ship on Fridays."],
    ]);
    const read = [];
    const search = followKnowledge({
        async document(id) {
            read.push(id);
            return { id, text: documents.get(id), title: "FAQ" };
        },
        documents: async () =>
            [...documents].map(([id, text]) => ({ bytes: text.length, id })),
    });
    const answers = async (question) =>
        (await search(question)).map(({ text }) => text);
    expect(await Promise.all([answers("Fridays"), answers("Parking")])).toEqual(
        [["Parcels ship on Fridays."], ["Parking is behind the shop."]],
    );

    documents.set("b", "Parcels ship daily.");
    expect(await answers("Fridays")).toEqual([]);
    documents.delete("a");
    expect(await answers("Parking or parcels")).toEqual([
        "Parcels ship daily.",
    ]);
    expect(read).toEqual(["a", "b", "b"]);
});
