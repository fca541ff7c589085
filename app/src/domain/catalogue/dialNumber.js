import { foldText } from "@foodmap/core/text";

const FIRST_NUMBER = /\+?\(?\d[\d\s().\-–—]{4,}/;
// The shortest whole number, such as 06-222-3333, with or without the country code.
const WHOLE_NUMBER = /^(0|\+?8860?)[1-9]\d{7,}$/;

/**
 * What to dial for a phone field, which may also hold an extension, a remark or a second number.
 * @param {string} phone
 */
export const dialNumber = (phone) => {
    const text = foldText(phone);
    const groups = (text.match(FIRST_NUMBER)?.[0] ?? text).match(/\+?\d+/g) ?? [];
    let number = "";
    for (const group of groups) {
        if (WHOLE_NUMBER.test(number)) break;
        number += group;
    }
    // The tourism data writes some mobile numbers as 886-9-0912-345678.
    return number.replace(/^\+?886(90(?=9\d{8}$)|0)?(?=\d{7})/, "+886");
};

/**
 * A phone field as people in Taiwan write it, without the country code that government files put first.
 * @param {string} phone
 */
export const localNumber = (phone) =>
    dialNumber(phone).startsWith("+886")
        ? phone.replace(/^\+?886[-\s]*(9-(?=09))?(\(0\)|0)?/, "0").replace(/^09-/, "09")
        : phone;
