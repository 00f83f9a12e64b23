use hushleaf_server::plan::Plan;

use crate::support::*;

/// Events arrive in commit order, so a plan change sent now must be the socket's next event.
async fn assert_no_pending_event(app: &TestApp, phone: &Phone, socket: &mut EventSocket) {
    app.set_plan(phone, Plan::Pro).await;
    socket.expect_event("plan").await;
}

#[tokio::test]
async fn a_write_to_one_instance_reaches_a_phone_on_another() {
    let app = TestApp::start_pro().await;
    let phone = app.sign_in().await;
    let other_phone = phone
        .link_new_phone()
        .await
        .connect_to(&app.add_instance().await);
    let mut socket = other_phone.subscribe_to_events().await;

    phone.write_blob(&create_blob()).await.expect_success();

    socket.expect_event("blobs").await;
    assert_eq!(other_phone.read_all_blobs().await.len(), 1);
}

#[tokio::test]
async fn a_device_is_not_told_of_its_own_write() {
    let app = TestApp::start_pro().await;
    let phone = app.sign_in().await;
    let mut socket = phone.subscribe_to_events().await;

    phone.write_blob(&create_blob()).await.expect_success();

    assert_no_pending_event(&app, &phone, &mut socket).await;
}

#[tokio::test]
async fn a_device_hears_nothing_of_an_account_whose_id_it_chose_as_its_own() {
    let app = TestApp::start_pro().await;
    let phone = app.sign_in().await;
    let mut credentials = create_credentials();
    credentials["deviceId"] = phone.account_id.clone().into();
    let stranger = app.sign_in_with(credentials).await;
    let mut socket = stranger.subscribe_to_events().await;

    phone
        .link_new_phone()
        .await
        .write_blob(&create_blob())
        .await
        .expect_success();

    assert_no_pending_event(&app, &stranger, &mut socket).await;
}

#[tokio::test]
async fn both_devices_hear_of_a_link_step() {
    let app = TestApp::start_pro().await;
    let (old_phone, new_phone) = (app.sign_in().await, app.sign_in().await);
    let sockets = [
        old_phone.subscribe_to_events().await,
        new_phone.subscribe_to_events().await,
    ];

    new_phone
        .answer_link(&old_phone.create_link().await)
        .await
        .expect_success();

    for mut socket in sockets {
        socket.expect_event("link").await;
    }
}

#[tokio::test]
async fn an_open_socket_follows_its_device_to_the_new_account() {
    let app = TestApp::start_pro().await;
    let (old_phone, new_phone) = (app.sign_in().await, app.sign_in().await);
    let mut socket = new_phone.subscribe_to_events().await;
    new_phone
        .complete_link(&old_phone.invite_phone(&new_phone).await)
        .await
        .expect_success();
    // The move announces every type of change once, `blobs` first.
    socket.wait_for_event("blobs").await;

    old_phone.write_blob(&create_blob()).await.expect_success();

    socket.wait_for_event("blobs").await;
}

#[tokio::test]
async fn refuses_an_invalid_token() {
    let app = TestApp::start().await;
    let mut client = Client::clone(&app);

    for token in [None, Some("forged".to_owned())] {
        client.token = token;
        assert_eq!(
            EventSocket::open(&client).await.wait_for_close().await,
            (1008, "unauthorized".into())
        );
    }
}

#[tokio::test]
async fn closes_the_socket_of_a_removed_device() {
    let app = TestApp::start_pro().await;
    let phone = app.sign_in().await;
    let removed_phone = phone.link_new_phone().await;
    let mut socket = removed_phone.subscribe_to_events().await;

    phone.remove_device(&removed_phone).await.expect_success();

    assert_eq!(
        socket.wait_for_close().await,
        (1008, "device_revoked".into())
    );
}

#[tokio::test]
async fn closes_the_socket_on_sign_out() {
    let app = TestApp::start().await;
    let phone = app.sign_in().await;
    let mut socket = phone.subscribe_to_events().await;

    phone.delete("/auth/session").await.expect_success();

    assert_eq!(socket.wait_for_close().await, (1008, "unauthorized".into()));
}

#[tokio::test]
async fn limits_the_sockets_of_a_device() {
    let app = TestApp::start().await;
    let phone = app.sign_in().await;
    let _sockets =
        futures_util::future::join_all((0..8).map(|_| phone.subscribe_to_events())).await;

    let close_frame = EventSocket::open(&phone).await.wait_for_close().await;

    assert_eq!(close_frame, (1008, "rate_limited".into()));
}
