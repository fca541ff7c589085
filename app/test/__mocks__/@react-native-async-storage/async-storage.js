import { phone } from "../../support/phone";

const callStorage = (method) => jest.fn((...parameters) => phone.storage[method](...parameters));

export default {
    getItem: callStorage("getItem"),
    setItem: callStorage("setItem"),
    removeItem: jest.fn((key) => phone.storage.multiRemove([key])),
    getAllKeys: callStorage("getAllKeys"),
    multiRemove: callStorage("multiRemove"),
};
