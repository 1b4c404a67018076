from tests.factories import ELBOW_BARCODE, create_weld


def test_pins_list_only_welds_with_a_position(client, project, welder):
    coupler = create_weld(project, welder, lat=0, lng=-0.123456789, gps_accuracy_m=None)
    elbow = create_weld(
        project,
        welder,
        barcode=ELBOW_BARCODE,
        lat=48.5,
        lng=11.5,
        status="invalid",
        invalid_reason="Wet pipe",
    )
    without_position = create_weld(project, welder, lat=None, lng=None)

    pins = client.get(f"/projects/{project.id}/pins", headers=welder.headers).json()

    barcodes = [pins["barcodes"][index] for index in pins["barcodeIndexes"]]
    columns = (pins["ids"], pins["lats"], pins["lngs"], pins["accuraciesM"], pins["outcomes"])
    assert set(zip(*columns, barcodes, strict=True)) == {
        (str(coupler.id), 0, -0.1234568, None, "ok", coupler.barcode),
        (str(elbow.id), 48.5, 11.5, 4.5, "invalid", ELBOW_BARCODE),
    }
    assert pins["withoutPositionIds"] == [str(without_position.id)]


def test_pins_of_an_empty_project_are_empty_arrays(client, project, viewer):
    pins = client.get(f"/projects/{project.id}/pins", headers=viewer.headers).json()

    assert list(pins.values()) == [[]] * 8
