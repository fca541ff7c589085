import { COUNTY_LABELS } from "../../../core/src/labels.js";
import { townAt } from "./towns.js";
import { STREETS } from "./words.js";

const KM_PER_DEGREE = 111;
const RURAL_SHARE = 0.15;
const RURAL_SPREAD = 5;

/** Where restaurants gather: latitude, longitude, typical distance from there in km, and weight. */
const CENTRES = {
    taipei: [
        [25.042, 121.545, 1.5, 120],
        [25.048, 121.515, 1.1, 70],
        [25.09, 121.526, 1.5, 25],
    ],
    new_taipei: [
        [25.012, 121.463, 1.8, 50],
        [25.065, 121.485, 1.5, 30],
        [24.995, 121.51, 1.5, 25],
        [25.172, 121.444, 1, 12],
    ],
    keelung: [[25.128, 121.742, 0.9, 16]],
    taoyuan: [
        [24.995, 121.305, 1.8, 32],
        [24.955, 121.225, 1.8, 28],
    ],
    hsinchu_city: [[24.803, 120.968, 1.2, 24]],
    hsinchu_county: [[24.827, 121.03, 2.5, 16]],
    miaoli: [[24.565, 120.82, 3, 16]],
    taichung: [
        [24.148, 120.668, 1.8, 95],
        [24.252, 120.72, 2, 15],
    ],
    changhua: [[24.075, 120.535, 3, 26]],
    nantou: [[23.93, 120.72, 4, 16]],
    yunlin: [[23.708, 120.54, 3.5, 15]],
    chiayi_city: [[23.479, 120.449, 0.8, 22]],
    chiayi_county: [[23.47, 120.3, 4, 10]],
    tainan: [
        [22.994, 120.202, 1.1, 105],
        [23.308, 120.315, 3, 12],
    ],
    kaohsiung: [
        [22.628, 120.302, 1.5, 70],
        [22.672, 120.303, 1.5, 30],
    ],
    pingtung: [
        [22.673, 120.49, 2, 16],
        [22.003, 120.745, 2, 8],
    ],
    yilan: [
        [24.755, 121.755, 2, 16],
        [24.677, 121.769, 1.5, 12],
    ],
    hualien: [[23.98, 121.603, 1.5, 22]],
    taitung: [[22.758, 121.146, 1.8, 16]],
    penghu: [[23.569, 119.572, 1, 9]],
    kinmen: [[24.434, 118.32, 1.2, 7]],
    lienchiang: [[26.153, 119.935, 0.7, 3]],
};

const centres = Object.entries(CENTRES).flatMap(([county, list]) =>
    list.map(([lat, lng, spreadKm, weight]) => ({ county, lat, lng, spreadKm, weight })),
);

const pointNear = (centre, random) => {
    const spreadKm = centre.spreadKm * (random.chance(RURAL_SHARE) ? RURAL_SPREAD : 1);
    const degrees = (-Math.log(1 - random.fraction()) * spreadKm) / KM_PER_DEGREE;
    const angle = random.fraction() * 2 * Math.PI;
    return {
        lat: Number((centre.lat + degrees * Math.sin(angle)).toFixed(6)),
        lng: Number((centre.lng + degrees * Math.cos(angle)).toFixed(6)),
    };
};

/**
 * A spot on land, with its county, its town and an invented address.
 * @param {ReturnType<import("./random.js").seededRandom>} random
 * @param {string} [county] Any, as likely as its cities are large, when left out
 */
export const sampleLocation = (random, county) => {
    const centre = county ? centres.find((each) => each.county === county) : random.weighted(centres);
    for (;;) {
        const point = pointNear(centre, random);
        const found = townAt(point);
        if (found?.county !== centre.county) continue;
        const street = `${random.pick(STREETS)}${1 + random.below(300)}號`;
        return {
            ...point,
            county: centre.county,
            town: found.town,
            address: `${COUNTY_LABELS[centre.county].zh}${found.town}${street}`,
        };
    }
};
