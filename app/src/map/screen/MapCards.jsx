import AwardProgress from "../awards/AwardProgress";
import FollowedNews from "../following/FollowedNews";
import OpenLine from "./OpenLine";
import { useStyles } from "./styles";

/**
 * The cards at the top of the map.
 * @param {object} props
 * @param {import("./mapState").Mode} props.mode
 * @param {ReturnType<import("./useResults").useResults>} props.results
 * @param {ReturnType<import("./useInView").useInView>} props.inView
 * @param {() => void} props.onZoomIn
 */
const MapCards = ({ mode, results: { open }, inView, onZoomIn }) => {
    const styles = useStyles();
    return (
        <>
            {mode === "awards" ? <AwardProgress style={styles.card} /> : <FollowedNews style={styles.card} />}
            {open.isOn && (
                <OpenLine isInset tally={inView.states} at={open.at} style={styles.card} onZoomIn={onZoomIn} />
            )}
        </>
    );
};

export default MapCards;
