import { readAddress } from "./readAddress.js";

/**
 * The door key of an address that has been read.
 * @param {import("./readAddress.js").Address} address
 */
export const keyOfDoor = ({ street, village, numbers: [number] }) =>
    number && (street || village) ? `${street || village.slice(0, -1)} ${number}` : undefined;

/**
 * A text that is the same for every spelling of one door, or undefined without a Chinese street and number. It leaves
 * out the county and district, as people do, so compare the county or the distance too.
 * @param {string | null} [address]
 */
export const doorKey = (address) => (address ? keyOfDoor(readAddress(address)) : undefined);
